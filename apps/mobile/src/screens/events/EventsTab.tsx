import type { EventSummary } from '@orienteering/core';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, EmptyState, Page, PageList, QueryState, Row } from '../../components/kit';
import { PendingSyncBanner } from '../../components/PendingSyncBanner';
import { useApiQuery } from '../../hooks/useApi';
import { useLocalRuns } from '../../hooks/useLocalRuns';
import { useNameSearch } from '../../hooks/useNameSearch';
import { useWindowStates, type WindowState } from '../../hooks/useWindowStates';
import { invitation } from '../../services/invitation';
import { space } from '../../theme';
import { useCreateCourse } from '../courses/useCreateCourse';
import { EventListItem } from './EventListItem';
import { localRunOf, unsyncedStatus } from './localRun';

type ListEntry = { state: WindowState; event?: EventSummary };

/** Nearest in time first: the next to close, the next to open, the last to have closed. */
const SECTION_ORDER: Record<WindowState, (event: EventSummary) => number> = {
  open: ({ closesAt }) => closesAt,
  upcoming: ({ opensAt }) => opensAt,
  closed: ({ closesAt }) => -closesAt,
};

/** An entry with no event is its section's heading. */
function inSections(events: readonly EventSummary[], states: WindowState[]): ListEntry[] {
  return (Object.keys(SECTION_ORDER) as WindowState[]).flatMap((state) => {
    const members = events
      .filter((_, index) => states[index] === state)
      .sort((a, b) => SECTION_ORDER[state](a) - SECTION_ORDER[state](b));
    return members.length ? [{ state }, ...members.map((event) => ({ state, event }))] : [];
  });
}

export function EventsTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createCourse = useCreateCourse();
  const runs = useLocalRuns();
  const query = useApiQuery('listEvents', {});
  const { refetch } = query;
  const events = query.data?.events;
  const { found, field, noMatch } = useNameSearch(events, 'name', t('events.search'));
  const states = useWindowStates(found);
  const entries = useMemo(() => inSections(found, states), [found, states]);

  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
      const code = invitation.code();
      invitation.forget();
      if (code) navigation.navigate('Join', { code });
    }, [navigation, refetch]),
  );

  const isEmpty = events?.length === 0;
  const grow = isEmpty ? undefined : 1;
  const waysIn = (
    <>
      <Button grow={grow} icon="add" label={t('events.createCourse')} onPress={createCourse} />
      <Button
        grow={grow}
        look="outline"
        icon="keypad-outline"
        label={t('events.joinWithCode')}
        onPress={() => navigation.navigate('Join')}
      />
    </>
  );

  return (
    <Page title={t('common.tabs.Events')}>
      <PageList
        data={entries}
        keyExtractor={({ state, event }) => event?.id ?? state}
        refresh={refetch}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isEmpty && <Row>{waysIn}</Row>}
            <PendingSyncBanner />
            {field}
          </View>
        }
        ListEmptyComponent={
          isEmpty ? (
            <EmptyState
              icon="flag-outline"
              title={t('events.empty.title')}
              message={t('events.empty.message')}
            >
              {waysIn}
            </EmptyState>
          ) : (
            noMatch || <QueryState query={query} />
          )
        }
        renderItem={({ item: { state, event } }) =>
          event ? (
            <EventListItem
              {...{ event, state }}
              localStatus={unsyncedStatus(localRunOf(event, runs))}
            />
          ) : (
            <AppText variant="label" ink="muted" role="heading">
              {t(`events.sections.${state}`)}
            </AppText>
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
