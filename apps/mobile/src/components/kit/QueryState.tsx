import { UnreachableError } from '@orienteering/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { hasLostAccess } from '../../services/api/lostAccess';
import { space, useColors } from '../../theme';
import { describeError } from '../../utils/format';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** A query's data, unless the server has since refused it. An old copy beats "offline". */
export function usableData<Data>({ data, error }: UseQueryResult<Data>): Data | undefined {
  return hasLostAccess(error) ? undefined : data;
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={useColors().brand}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

/** What stands in for data that is not there: loading, gone, offline or failed. */
export function QueryState({ query }: { query: UseQueryResult<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (!query.error) return <Spinner />;
  const message = describeError(query.error);
  if (hasLostAccess(query.error)) {
    return (
      <EmptyState icon="eye-off-outline" title={t('common.errors.goneTitle')} message={message} />
    );
  }
  const offline = query.error instanceof UnreachableError;
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(offline ? 'common.errors.offlineTitle' : 'common.errors.failedTitle')}
      message={message}
    >
      <Button label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.huge } });
