import type { RaceEvent } from '@orienteering/core';
import { resultsToCsv } from '@orienteering/core/formats';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm, Card, ListRow, showToast } from '../../components/kit';
import { useAction } from '../../hooks/useApi';
import { useWindowState } from '../../hooks/useWindowStates';
import { api } from '../../services/api';
import { shareFile } from '../../services/sharing';
import { formatWindow } from '../../utils/format';
import { FollowButtons } from '../events/FollowButtons';
import { keepEvent } from '../events/useEnterEvent';
import { LiveSwitch } from '../publish/LiveSwitch';
import { changeEvent } from './changeEvent';

const FINAL_STEPS = {
  replace: { call: 'replaceEventCode', icon: 'refresh-outline' },
  close: { call: 'closeEvent', icon: 'stop-circle-outline' },
} as const;

function ConfirmedRow({ step, eventId }: { step: keyof typeof FINAL_STEPS; eventId: string }) {
  const { t } = useTranslation();
  const { call, icon } = FINAL_STEPS[step];
  const action = useAction(() => api[call]({ params: { id: eventId } }).then(keepEvent), {
    onSuccess: () => showToast(t(`manage.${step}.done`)),
  });
  async function confirm(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t(`manage.${step}.title`),
      message: t(`manage.${step}.message`),
      confirmLabel: t(`manage.${step}.label`),
      destructive: true,
    });
    if (confirmed) action.mutate();
  }
  return (
    <ListRow
      icon={icon}
      ink="danger"
      title={t(`manage.${step}.label`)}
      detail={t(`manage.${step}.detail`)}
      trailing={null}
      disabled={action.isPending}
      onPress={confirm}
    />
  );
}

export function EventTools({ event }: { event: RaceEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: eventId, courseId } = event;
  const isClosed = useWindowState(event) === 'closed';
  const change = useAction(changeEvent);
  const exportResults = useAction(async () => {
    const { results } = await api.getResults({ params: { id: eventId } });
    await shareFile({
      name: t('manage.csvName', { name: event.name }),
      extension: 'csv',
      mimeType: 'text/csv',
      content: resultsToCsv(event.course, results),
    });
  });

  return (
    <>
      <FollowButtons event={event} />
      <Card>
        <ListRow
          icon="calendar-outline"
          title={t('manage.edit')}
          detail={formatWindow(event)}
          onPress={() => navigation.navigate('EditEvent', { eventId })}
        />
        <LiveSwitch
          value={event.liveEnabled}
          disabled={change.isPending}
          onChange={(liveEnabled) => change.mutate({ ...event, liveEnabled })}
        />
        {event.course.punchMethod !== 'gps' && (
          <ListRow
            icon="qr-code-outline"
            title={t('manage.qrSheet')}
            detail={t('manage.qrSheetDetail')}
            onPress={() => navigation.navigate('QrSheet', { courseId })}
          />
        )}
        <ListRow
          icon="download-outline"
          title={t('manage.csv')}
          detail={t('manage.csvDetail')}
          trailing={null}
          disabled={exportResults.isPending}
          onPress={exportResults.mutate}
        />
        <ListRow
          icon="add-circle-outline"
          title={t('manage.another')}
          detail={t('manage.anotherDetail')}
          onPress={() => navigation.navigate('Publish', { courseId })}
        />
      </Card>
      <Card>
        <ConfirmedRow step="replace" eventId={eventId} />
        {!isClosed && <ConfirmedRow step="close" eventId={eventId} />}
      </Card>
    </>
  );
}
