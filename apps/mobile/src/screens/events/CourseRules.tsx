import type { RaceCourse, RaceEvent } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Detail } from '../../components/kit';
import { i18n } from '../../i18n';

function describeAim({ type, controls, requiredCount, timeLimitMin }: RaceCourse): string {
  switch (type) {
    case 'rogaining': {
      const total = controls.reduce((sum, { points }) => sum + points, 0);
      return i18n.t('events.rules.rogaining', { total, minutes: timeLimitMin });
    }
    case 'scatter':
      return i18n.t('events.rules.scatter', { required: requiredCount, total: controls.length });
    default:
      return i18n.t(`events.rules.${type}`, { count: controls.length });
  }
}

export function CourseRules({ event }: { event: RaceEvent }): ReactElement {
  const { t } = useTranslation();
  const { course } = event;
  return (
    <Card title={t('events.detail.rules')}>
      <Detail icon="flag-outline" text={describeAim(course)} />
      <Detail
        icon="alert-circle-outline"
        text={
          course.type === 'rogaining'
            ? t('events.rules.penalty', { count: course.penaltyPerMin ?? 0 })
            : t('events.rules.mispunch')
        }
      />
      <Detail
        icon={course.punchMethod === 'qr' ? 'qr-code-outline' : 'locate-outline'}
        text={t(`events.rules.${course.punchMethod}`, { radius: course.punchRadiusM })}
      />
      {event.liveEnabled && <Detail icon="radio-outline" text={t('events.rules.live')} />}
      <Detail icon="cloud-offline-outline" text={t('events.rules.oneRun')} />
    </Card>
  );
}
