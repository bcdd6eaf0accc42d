import type { BillingPeriod } from '@orienteering/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Icon,
  Notice,
  Page,
  PageScroll,
  QueryState,
  Row,
} from '../../components/kit';
import { useAccount, useIsPremium } from '../../hooks/useAccount';
import { useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/routes';
import { billingFor } from '../../services/billing';
import { formatDay } from '../../utils/format';
import { LegalLinks } from '../account/LegalLinks';
import { Benefits } from './Benefits';
import { OfferCard } from './OfferCard';
import { useCheckout } from './useCheckout';

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isPremium = useIsPremium();
  const info = useApiQuery('getServerInfo', {});
  const stores = info.data?.stores;
  const billing = stores ? billingFor(account.id, stores) : null;
  const { offers, purchase, restore } = useCheckout(billing);
  const [period, setPeriod] = useState<BillingPeriod>();
  const chosen = offers.data?.find((offer) => offer.period === period) ?? offers.data?.[0];

  function offering(): ReactElement {
    if (isPremium) {
      const day = formatDay(account.premiumUntil!);
      return <Notice tone="brand" message={t('billing.alreadyPremium', { day })} />;
    }
    if (!stores) return <QueryState query={info} />;
    if (!billing) {
      return <Notice message={t(stores.length ? 'billing.notHere' : 'billing.notSold')} />;
    }
    if (!offers.data) return <QueryState query={offers} />;
    if (!chosen) return <Notice tone="warning" message={t('billing.noOffers')} />;
    return (
      <Row wrap gap="md" role="radiogroup" aria-label={t('billing.choose')} style={styles.offers}>
        {offers.data.map((offer) => (
          <OfferCard
            key={offer.period}
            offer={offer}
            chosen={offer === chosen}
            onChoose={() => setPeriod(offer.period)}
          />
        ))}
      </Row>
    );
  }

  const footer = billing && !isPremium && (
    <>
      {purchase.data?.outcome === 'pending' && <Notice message={t('billing.pending')} />}
      <Button
        label={t('billing.subscribe')}
        icon="diamond-outline"
        busy={purchase.isPending}
        disabled={!chosen || restore.isPending}
        onPress={() => chosen && purchase.mutate(chosen.period)}
      />
      <Button
        label={t('billing.restore')}
        look="plain"
        busy={restore.isPending}
        disabled={purchase.isPending}
        onPress={restore.mutate}
      />
    </>
  );

  return (
    <Page title={t('billing.title')} footer={footer}>
      <PageScroll>
        <Row gap="md">
          <Icon name="diamond" size={28} ink="brand" />
          <AppText variant="title" role="heading" style={styles.headline}>
            {t('billing.headline')}
          </AppText>
        </Row>
        {offering()}
        <Benefits wanted={route.params?.feature} />
        {footer && (
          <AppText variant="caption" ink="muted" centred>
            {t(`billing.terms.${billing.store}`)}
          </AppText>
        )}
        <LegalLinks />
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({ headline: { flex: 1 }, offers: { alignItems: 'stretch' } });
