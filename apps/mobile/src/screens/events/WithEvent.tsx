import type { RaceEvent } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page, QueryState, usableData } from '../../components/kit';
import { useApiQuery } from '../../hooks/useApi';

interface WithEventProps {
  id: string;
  /** For the page that stands in until the event is there. */
  title: string;
  ownerOnly?: boolean;
  children: (event: RaceEvent) => ReactElement;
}

export function WithEvent({ id, title, ownerOnly, children }: WithEventProps): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('getEvent', { params: { id } });
  const event = usableData(query);
  if (event && (event.isOwner || !ownerOnly)) return children(event);
  return (
    <Page title={title}>
      {event ? (
        <EmptyState
          icon="lock-closed-outline"
          title={t('manage.ownerOnly')}
          message={t('manage.ownerOnlyMessage')}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Page>
  );
}
