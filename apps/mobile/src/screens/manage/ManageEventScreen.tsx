import type { RaceEvent } from '@orienteering/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Chips,
  EmptyState,
  Page,
  PageList,
  QueryState,
  Row,
} from '../../components/kit';
import { useApiQuery } from '../../hooks/useApi';
import { useNameSearch } from '../../hooks/useNameSearch';
import { useWindowState } from '../../hooks/useWindowStates';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { WindowBadge } from '../events/EventFacts';
import { WithEvent } from '../events/WithEvent';
import { EventTools } from './EventTools';
import { groupOf, peopleRows } from './groupPeople';
import { InviteCard } from './InviteCard';
import { PersonRow } from './PersonRow';
import { ReviewRequests } from './ReviewRequests';
import { useInvitation } from './useInvitation';

const REFRESH_MS = 10_000;

export function ManageEventScreen({ route }: ScreenProps<'ManageEvent'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WithEvent id={route.params.eventId} title={t('manage.title')} ownerOnly>
      {(event) => <Management event={event} />}
    </WithEvent>
  );
}

function Management({ event }: { event: RaceEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useWindowState(event);
  const { link, share } = useInvitation(event);
  const [showsPeople, setShowsPeople] = useState(false);
  const query = useApiQuery(
    'listEventPeople',
    { params: { id: event.id } },
    { enabled: useIsFocused(), refetchInterval: REFRESH_MS },
  );
  const people = query.data?.people;
  const search = useNameSearch(people, 'displayName', t('manage.people.search'));
  const rows = useMemo(() => peopleRows(search.found), [search.found]);
  const requests = people?.filter((person) => groupOf(person) === 'review') ?? [];
  const peopleLabel = people?.length
    ? t('manage.peopleTabCounted', { total: people.length })
    : t('manage.peopleTab');

  const header = (
    <View style={styles.header}>
      <Row>
        <AppText variant="title" role="heading" style={styles.name}>
          {event.name}
        </AppText>
        <WindowBadge state={state} />
      </Row>
      <Chips
        label={t('manage.view')}
        options={[
          { value: false, label: t('manage.eventTab') },
          { value: true, label: peopleLabel },
        ]}
        value={showsPeople}
        onChange={setShowsPeople}
      />
      {showsPeople ? (
        search.field
      ) : (
        <>
          <ReviewRequests requests={requests} onShowAll={() => setShowsPeople(true)} />
          <InviteCard code={event.code} link={link} />
          <EventTools event={event} />
        </>
      )}
    </View>
  );
  const nobody = people ? (
    <EmptyState
      icon="people-outline"
      title={t('manage.people.emptyTitle')}
      message={t('manage.people.emptyMessage')}
    />
  ) : (
    <QueryState query={query} />
  );

  return (
    <Page
      title={t('manage.title')}
      footer={
        <Row>
          <Button
            grow={2}
            look="secondary"
            label={t('manage.eventPage')}
            onPress={() => navigation.navigate('Event', { eventId: event.id }, { pop: true })}
          />
          <Button grow={3} icon="share-outline" label={t('manage.invite.share')} onPress={share} />
        </Row>
      }
    >
      <PageList
        data={showsPeople ? rows : []}
        keyExtractor={(row) => ('group' in row ? row.group : row.userId)}
        ListHeaderComponent={header}
        ListEmptyComponent={showsPeople ? search.noMatch || nobody : undefined}
        renderItem={({ item }) =>
          'group' in item ? (
            <AppText
              variant="label"
              ink={item.group === 'review' ? 'warning' : 'muted'}
              role="heading"
            >
              {`${t(`manage.people.${item.group}`)} · ${item.size}`}
            </AppText>
          ) : (
            <PersonRow event={event} person={item} />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md }, name: { flex: 1 } });
