import type { ErrorCode } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components/kit';
import { OwnRaceFirst } from '../../components/OwnRaceFirst';
import { openUpgrade } from '../../navigation/navigationRef';

interface LiveRefusalProps {
  reason: ErrorCode;
  /** The server's words, for a reason that has none of its own here. */
  message?: string;
}

export function LiveRefusal({ reason, message = '' }: LiveRefusalProps): ReactElement {
  const { t } = useTranslation();
  switch (reason) {
    case 'premium_required':
      return (
        <EmptyState
          icon="diamond-outline"
          title={t('live.premiumTitle')}
          message={t('live.premiumMessage')}
        >
          <Button label={t('live.upgrade')} onPress={() => openUpgrade('live')} />
        </EmptyState>
      );
    case 'forbidden':
      return (
        <EmptyState
          icon="radio-outline"
          title={t('live.offTitle')}
          message={t('live.offMessage')}
        />
      );
    case 'own_race_on':
      return <OwnRaceFirst />;
    default:
      return (
        <EmptyState icon="alert-circle-outline" title={t('live.refusedTitle')} message={message} />
      );
  }
}
