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
} from '../../components/kit';
import { useNameSearch } from '../../hooks/useNameSearch';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { describeEventCourse } from '../events/EventFacts';
import { WithEvent } from '../events/WithEvent';
import { fastestLegs } from './legs';
import { ResultRow } from './ResultRow';
import { useStandings } from './useStandings';

/** An own row further down is also pinned below the table. */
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
  const search = useNameSearch(standings, 'displayName', t('common.findRunner'));
  const { course } = event;
  const hasFixedLegs = course.type === 'standard';

  const splits = useMemo(
    () =>
      showsSplits ? { course, fastest: fastestLegs(hasFixedLegs ? standings : []) } : undefined,
    [showsSplits, course, hasFixedLegs, standings],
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
          {search.field}
          <AppText variant="caption" ink="muted">
            {t(showsSplits ? splitsHint : 'results.tapHint')}
          </AppText>
        </>
      )}
    </View>
  );
  const nobody = query.data ? (
    <EmptyState
      icon="podium-outline"
      title={t('results.emptyTitle')}
      message={t('results.empty')}
    />
  ) : (
    <QueryState query={query} />
  );

  return (
    <Page
      title={t('results.title')}
      footer={pinned && <ResultRow standing={pinned} leader={leader} />}
    >
      <PageList
        dense
        data={search.found}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={search.noMatch || nobody}
        renderItem={({ item }) => <ResultRow standing={item} {...{ leader, splits }} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, marginBottom: space.xs } });
