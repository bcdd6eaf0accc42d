import type { EventPreview, RunStatus } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../components/kit';
import { LiveBadge } from '../../components/LiveBadge';
import { RunBadge } from '../../components/RunBadge';
import type { WindowState } from '../../hooks/useWindowStates';
import { describeCourse } from '../courses/describeCourse';

const WINDOW_TONES = { open: 'brand', upcoming: 'info', closed: 'neutral' } as const;

export function describeEventCourse(event: EventPreview): string {
  return describeCourse({ ...event, type: event.courseType });
}

export function WindowBadge({ state }: { state: WindowState }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`events.window.${state}`)} tone={WINDOW_TONES[state]} />;
}

interface EventBadgesProps {
  event: EventPreview;
  state: WindowState;
  /** A run on this phone is newer news than the server's. */
  localStatus?: RunStatus;
  /** A heading above already says whether the event is open. */
  underHeading?: boolean;
}

export function EventBadges({
  event,
  state,
  localStatus,
  underHeading,
}: EventBadgesProps): ReactElement {
  const { t } = useTranslation();
  const status = localStatus ?? event.myRun?.status;
  return (
    <Row wrap gap="xs">
      {!underHeading && <WindowBadge state={state} />}
      {event.liveEnabled && state !== 'closed' && <LiveBadge />}
      {event.isOwner && <Badge label={t('events.organiser')} />}
      {status ? (
        <RunBadge status={status} />
      ) : (
        event.isFollower && <Badge label={t('events.following')} />
      )}
    </Row>
  );
}
