import type { Result } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, ListRow, QueryState, Sheet, usableData } from '../../components/kit';
import { useAccount } from '../../hooks/useAccount';
import { useApiQuery } from '../../hooks/useApi';
import { useNameSearch } from '../../hooks/useNameSearch';
import { describeResult } from '../results/describeResult';

interface RunnerChoiceProps {
  eventId: string;
  shownIds: readonly string[];
  onChoose: (result: Result) => void;
  onClose: () => void;
}

/** People compare with the leaders, themselves or someone they can name. */
const MOST_ROWS = 30;

export function RunnerChoice({
  eventId,
  shownIds,
  onChoose,
  onClose,
}: RunnerChoiceProps): ReactElement {
  const { t } = useTranslation();
  const me = useAccount().id;
  const query = useApiQuery('getResults', { params: { id: eventId } });
  const candidates = usableData(query)
    ?.results.filter(({ id, status }) => status !== 'running' && !shownIds.includes(id))
    .sort((a, b) => Number(b.userId === me) - Number(a.userId === me));
  const { found, field, noMatch } = useNameSearch(
    candidates,
    'displayName',
    t('common.findRunner'),
  );

  return (
    <Sheet title={t('compare.add')} onClose={onClose}>
      {!candidates && <QueryState query={query} />}
      {field}
      {found.slice(0, MOST_ROWS).map((result) => (
        <ListRow
          key={result.id}
          title={
            result.rank === null ? result.displayName : `${result.rank}. ${result.displayName}`
          }
          detail={describeResult(result)}
          trailing={<Icon name="add-circle-outline" ink="brand" size={24} />}
          onPress={() => onChoose(result)}
        />
      ))}
      {noMatch}
      {candidates?.length === 0 && <AppText ink="muted">{t('compare.nobodyElse')}</AppText>}
      {found.length > MOST_ROWS && (
        <AppText ink="muted">
          {t('compare.keepTyping', { count: found.length - MOST_ROWS })}
        </AppText>
      )}
    </Sheet>
  );
}
