import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow } from '../../components/kit';
import { useAccount, useIsPremium } from '../../hooks/useAccount';
import { openUpgrade } from '../../navigation/navigationRef';
import { formatDay } from '../../utils/format';

export function PlanState(): ReactElement {
  const { t } = useTranslation();
  const { premiumUntil } = useAccount();
  const day = premiumUntil && formatDay(premiumUntil);
  return useIsPremium() ? (
    <Card>
      <ListRow
        icon="diamond"
        title={t('common.premium')}
        detail={t('profile.plan.premiumDetail', { day })}
      />
    </Card>
  ) : (
    <Card>
      <ListRow
        icon="diamond-outline"
        title={t('profile.plan.free')}
        detail={day ? t('profile.plan.lapsed', { day }) : t('profile.plan.freeDetail')}
      />
      <Button label={t('profile.plan.upgrade')} onPress={openUpgrade} />
    </Card>
  );
}
