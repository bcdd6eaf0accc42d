import type { RaceEvent } from '@orienteering/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  FormError,
  FormTextField,
  Page,
  PageScroll,
  Row,
  showToast,
} from '../../components/kit';
import { useAction } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/routes';
import { serverNow } from '../../services/api/serverClock';
import { showOnForm } from '../../utils/formErrors';
import { WithEvent } from '../events/WithEvent';
import { useSettingsForm } from '../publish/useSettingsForm';
import { WindowFields } from '../publish/WindowFields';
import { changeEvent, settingsOf } from './changeEvent';

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WithEvent id={route.params.eventId} title={t('manage.editTitle')} ownerOnly>
      {(event) => <EditForm event={event} />}
    </WithEvent>
  );
}

function EditForm({ event }: { event: RaceEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openedAt] = useState(serverNow);
  const save = useAction(changeEvent, { onError: undefined });
  const form = useSettingsForm(settingsOf(event), save.isSuccess);
  const submit = form.handleSubmit((settings) =>
    save.mutate(
      { ...event, ...settings, liveEnabled: event.liveEnabled },
      { onError: (error) => showOnForm(form, error) },
    ),
  );

  useEffect(() => {
    if (!save.isSuccess) return;
    showToast(t('manage.saved'));
    navigation.goBack();
  }, [save.isSuccess, navigation, t]);

  return (
    <Page
      title={t('manage.editTitle')}
      footer={
        <>
          <FormError control={form.control} />
          <Row>
            <Button
              grow={1}
              look="secondary"
              label={t('common.cancel')}
              onPress={navigation.goBack}
            />
            <Button grow={2} label={t('common.save')} busy={save.isPending} onPress={submit} />
          </Row>
        </>
      }
    >
      <PageScroll>
        <Card>
          <FormTextField control={form.control} name="name" label={t('publish.name')} />
        </Card>
        <WindowFields form={form} openedAt={openedAt} />
      </PageScroll>
    </Page>
  );
}
