import type { RaceEvent } from '@orienteering/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Chips,
  EmptyState,
  Notice,
  Page,
  PageList,
  QueryState,
  SearchField,
} from '../../components/kit';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { matching } from '../../utils/search';
import { describeEventCourse } from '../events/EventFacts';
import { WithEvent } from '../events/WithEvent';
import { fastestLegs } from './legs';
import { ResultRow } from './ResultRow';
import { useStandings } from './useStandings';

/** A longer table gets a search box, and an own row further down is also pinned below it. */
const ROWS_AT_A_GLANCE = 6;

export function ResultsScreen({ route }: ScreenProps<'Results'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WithEvent id={route.params.eventId} title={t('results.title')}>
      {(event) => <ResultsTable event={event} />}
    </WithEvent>
  );
}

function ResultsTable({ event }: { event: RaceEvent }): ReactElement {
  const { t } = useTranslation();
  const { query, standings, leader } = useStandings(event);
  const [showsSplits, setShowsSplits] = useState(false);
  const [search, setSearch] = useState('');
  const { course } = event;
  const hasFixedLegs = course.type === 'standard';

  const splits = useMemo(
    () =>
      showsSplits ? { course, fastest: fastestLegs(hasFixedLegs ? standings : []) } : undefined,
    [showsSplits, course, hasFixedLegs, standings],
  );
  const found = useMemo(
    () => matching(standings, search, ({ displayName }) => displayName),
    [standings, search],
  );
  const pinned = standings.slice(ROWS_AT_A_GLANCE).find(({ id }) => id === event.myRun?.id);

  const splitsHint = hasFixedLegs ? 'results.starredSplitsHint' : 'results.splitsHint';
  const header = (
    <View style={styles.header}>
      <View>
        <AppText variant="title" role="heading">
          {event.name}
        </AppText>
        <AppText ink="muted">{describeEventCourse(event)}</AppText>
      </View>
      {standings.length > 0 && (
        <>
          {query.isError && <Notice tone="warning" message={t('results.notRefreshed')} />}
          <Chips
            label={t('results.view')}
            options={[
              { value: false, label: t('results.table') },
              { value: true, label: t('results.splits') },
            ]}
            value={showsSplits}
            onChange={setShowsSplits}
          />
          {standings.length > ROWS_AT_A_GLANCE && (
            <SearchField label={t('results.search')} value={search} onChangeText={setSearch} />
          )}
          <AppText variant="caption" ink="muted">
            {t(showsSplits ? splitsHint : 'results.tapHint')}
          </AppText>
        </>
      )}
    </View>
  );
  const absence = standings.length > 0 ? 'noMatch' : 'empty';

  return (
    <Page
      title={t('results.title')}
      footer={pinned && <ResultRow standing={pinned} leader={leader} />}
    >
      <PageList
        dense
        data={found}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="podium-outline"
              title={t(`results.${absence}Title`)}
              message={t(`results.${absence}`)}
            />
          ) : (
            <QueryState query={query} />
          )
        }
        renderItem={({ item }) => <ResultRow standing={item} {...{ leader, splits }} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, marginBottom: space.xs } });
