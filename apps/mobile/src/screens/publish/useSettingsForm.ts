import { zodResolver } from '@hookform/resolvers/zod';
import { eventSettingsSchema, type EventSettings } from '@orienteering/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { askToConfirm } from '../../components/kit';

export type SettingsForm = UseFormReturn<
  z.input<typeof eventSettingsSchema>,
  unknown,
  EventSettings
>;

/** An event's name, window and live switch. Until `isSaved`, leaving with changes asks first. */
export function useSettingsForm(defaultValues: EventSettings, isSaved: boolean): SettingsForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(eventSettingsSchema), defaultValues });

  usePreventRemove(form.formState.isDirty && !isSaved, async ({ data }) => {
    const confirmed = await askToConfirm({
      title: t('publish.discardTitle'),
      message: t('publish.discardMessage'),
      confirmLabel: t('publish.discard'),
      destructive: true,
    });
    if (confirmed) navigation.dispatch(data.action);
  });
  return form;
}
