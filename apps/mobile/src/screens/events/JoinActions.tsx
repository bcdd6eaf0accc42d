import type { EventPreview } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Row } from '../../components/kit';
import { useWindowState } from '../../hooks/useWindowStates';
import { useEnterEvent } from './useEnterEvent';

interface JoinActionsProps {
  event: EventPreview;
  onOpen: () => void;
}

export function JoinActions({ event, onOpen }: JoinActionsProps): ReactElement {
  const { t } = useTranslation();
  const enter = useEnterEvent(event);
  const isClosed = useWindowState(event) === 'closed';
  const isIn = event.isOwner || event.isFollower || !!event.myRun;
  const mayRegister = !event.myRun && !isClosed;
  const entering = (as: 'register' | 'follow') => ({
    busy: enter.isPending && enter.variables === as,
    disabled: enter.isPending,
    onPress: () => enter.mutate(as, { onSuccess: onOpen }),
  });

  return (
    <>
      {!isIn && (
        <AppText variant="caption" ink="muted" centred>
          {t(isClosed ? 'events.join.closed' : 'events.join.followHint')}
        </AppText>
      )}
      <Row>
        <Button
          grow={2}
          look={mayRegister ? 'secondary' : 'primary'}
          label={t(isIn ? 'events.join.open' : 'events.join.follow')}
          {...(isIn ? { onPress: onOpen } : entering('follow'))}
        />
        {mayRegister && <Button grow={3} label={t('events.register')} {...entering('register')} />}
      </Row>
    </>
  );
}
