import type { EventPerson } from '@orienteering/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components/kit';

interface ReviewRequestsProps {
  requests: readonly EventPerson[];
  onShowAll: () => void;
}

/** Leads straight to the run when only one runner asks. */
export function ReviewRequests({ requests, onShowAll }: ReviewRequestsProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [first] = requests;
  if (!first) return null;
  const count = requests.length;
  return (
    <Notice tone="warning" message={t('manage.reviews', { count, name: first.displayName })}>
      <Button
        look="outline"
        label={t('manage.seeReviews', { count })}
        onPress={count > 1 ? onShowAll : () => navigate('Review', { runId: first.run!.id })}
      />
    </Notice>
  );
}
