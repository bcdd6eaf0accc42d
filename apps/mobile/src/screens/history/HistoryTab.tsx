import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Notice, Page, PageList, QueryState } from '../../components/kit';
import { useApiQuery } from '../../hooks/useApi';
import { useLocalRuns } from '../../hooks/useLocalRuns';
import { useNameSearch } from '../../hooks/useNameSearch';
import { space } from '../../theme';
import { mergeRuns } from './mergeRuns';
import { PastRunCard } from './PastRunCard';

export function HistoryTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery('listMyRuns', {});
  const { data, error, refetch } = query;
  const local = useLocalRuns();
  const runs = useMemo(() => mergeRuns(data?.runs ?? [], local ?? []), [data, local]);
  const search = useNameSearch(runs, 'title', t('history.search'));
  // Places change as others finish, and a tab stays mounted.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const empty = data ? (
    <EmptyState
      icon="time-outline"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    >
      <Button label={t('history.join')} onPress={() => navigation.navigate('Join')} />
    </EmptyState>
  ) : (
    <QueryState query={query} />
  );
  const isIncomplete = !data && !!error && runs.length > 0;
  const header = (isIncomplete || search.field) && (
    <View style={styles.header}>
      {isIncomplete && <Notice message={t('history.incomplete')} />}
      {search.field}
    </View>
  );

  return (
    <Page title={t('common.tabs.History')}>
      <PageList
        data={search.found}
        refresh={refetch}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PastRunCard run={item} />}
        ListHeaderComponent={header || null}
        ListEmptyComponent={search.noMatch || empty}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
