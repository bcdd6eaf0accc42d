import type { RaceEvent } from '@orienteering/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm, Button } from '../../components/kit';
import { useAction } from '../../hooks/useApi';
import { api } from '../../services/api';

/** Withdraws a runner who has not started, or lets a follower go. */
export function LeaveButton({ event }: { event: RaceEvent }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const way = event.myRun ? 'withdraw' : 'unfollow';
  const leave = useAction(api.leaveEvent, {
    // The organiser still has the event; anyone else no longer may see it.
    onSuccess: () => !event.isOwner && navigation.navigate('Home', undefined, { pop: true }),
  });

  async function confirm(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t(`events.${way}.title`),
      message: t(`events.${way}.message`),
      confirmLabel: t(`events.${way}.label`),
      destructive: true,
    });
    if (confirmed) leave.mutate({ params: { id: event.id } });
  }

  const mayLeave = event.myRun ? event.myRun.status === 'registered' : event.isFollower;
  return mayLeave ? (
    <Button
      look="plain"
      label={t(`events.${way}.label`)}
      busy={leave.isPending}
      onPress={confirm}
    />
  ) : null;
}
