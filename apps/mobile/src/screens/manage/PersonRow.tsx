import type { EventPerson, RaceEvent } from '@orienteering/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { askToConfirm, Card, IconButton, ListRow, showToast } from '../../components/kit';
import { RunBadge } from '../../components/RunBadge';
import { useAction } from '../../hooks/useApi';
import { api } from '../../services/api';
import { space } from '../../theme';
import { formatMoment } from '../../utils/format';
import { groupOf } from './groupPeople';

interface PersonRowProps {
  event: RaceEvent;
  person: EventPerson;
}

export const PersonRow = memo(function PersonRow({ event, person }: PersonRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, displayName: name, run } = person;
  const endedRun = ['review', 'ended'].includes(groupOf(person)) ? run : null;
  const remove = useAction(api.removeEventPerson, {
    onSuccess: () => showToast(t('manage.people.removed', { name })),
  });

  async function confirmRemoval(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('manage.people.removeTitle', { name }),
      message: t('manage.people.removeMessage'),
      confirmLabel: t('manage.people.remove'),
      destructive: true,
    });
    if (confirmed) remove.mutate({ params: { id: event.id, userId } });
  }

  const progress =
    run?.startedAt &&
    t('manage.people.progress', {
      moment: formatMoment(run.startedAt),
      punched: run.punchCount,
      total: event.controlCount,
    });
  return (
    <Card style={styles.card}>
      <View style={styles.person}>
        <ListRow
          title={name}
          detail={progress || undefined}
          {...(endedRun && {
            onPress: () => navigation.navigate('Review', { runId: endedRun.id }),
            badge: <RunBadge status={endedRun.status} />,
          })}
        />
      </View>
      {userId !== event.ownerId && (
        <IconButton
          icon="person-remove-outline"
          ink="muted"
          label={t('manage.people.removeLabel', { name })}
          disabled={remove.isPending}
          onPress={confirmRemoval}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    minHeight: 56,
    paddingVertical: space.sm,
    paddingRight: space.xs,
  },
  person: { flex: 1 },
});
