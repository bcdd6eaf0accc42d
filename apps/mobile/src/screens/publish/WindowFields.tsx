import { instantSchema, type EventSummary } from '@orienteering/core';
import { formatDistanceStrict } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/dateTime/DateTimeField';
import { AppText, Card, Chips } from '../../components/kit';
import type { SettingsForm } from './useSettingsForm';
import { windowPresets, type PresetName } from './windowPresets';

const isInstant = (value: number): boolean => instantSchema.safeParse(value).success;

interface WindowFieldsProps {
  form: SettingsForm;
  /** When the form was opened, which the presets count from. */
  openedAt: number;
  /** An event on another course whose window is on offer, since a club day has several. */
  sibling?: EventSummary;
}

export function WindowFields({ form, openedAt, sibling }: WindowFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [opensAt, closesAt] = useWatch({ control, name: ['opensAt', 'closesAt'] });
  const { errors, isSubmitted } = useFormState({ control });
  const presets = [
    ...Object.entries(windowPresets(openedAt)).map(([value, window]) => ({
      value,
      label: t(`publish.presets.${value as PresetName}`),
      window,
    })),
    ...(sibling
      ? [{ value: 'sibling', label: t('publish.sameAs', { name: sibling.name }), window: sibling }]
      : []),
  ];
  const windowOf = (name: string) => presets.find(({ value }) => value === name)?.window;
  const [picked, setPicked] = useState('week');
  const isWindow = isInstant(opensAt) && closesAt > opensAt;
  const isAsPicked =
    windowOf(picked)?.opensAt === opensAt && windowOf(picked)?.closesAt === closesAt;

  function setWindow(opens: number, closes: number): void {
    form.setValue('opensAt', opens, { shouldDirty: true });
    form.setValue('closesAt', closes, { shouldDirty: true });
    if (isSubmitted) void form.trigger(['opensAt', 'closesAt']);
  }

  // As in a calendar, an opening moved past the close takes the close along.
  const moveOpening = (to: number) =>
    setWindow(to, isWindow && to >= closesAt ? to + closesAt - opensAt : closesAt);

  const errorOf = (name: 'opensAt' | 'closesAt', value: number) =>
    errors[name] && (isInstant(value) ? errors[name].message : t('publish.noMoment'));

  return (
    <Card title={t('publish.window')}>
      <Chips
        label={t('publish.window')}
        options={presets}
        value={isAsPicked ? picked : ''}
        onChange={(name) => {
          const window = windowOf(name)!;
          setPicked(name);
          setWindow(window.opensAt, window.closesAt);
        }}
      />
      <DateTimeField
        label={t('publish.opensAt')}
        value={opensAt}
        onChange={moveOpening}
        error={errorOf('opensAt', opensAt)}
      />
      <DateTimeField
        label={t('publish.closesAt')}
        value={closesAt}
        onChange={(to) => setWindow(opensAt, to)}
        error={errorOf('closesAt', closesAt)}
      />
      {isWindow && (
        <AppText variant="caption" ink="muted">
          {t('publish.windowHint', { length: formatDistanceStrict(opensAt, closesAt) })}
        </AppText>
      )}
    </Card>
  );
}
