import { isApiError, UnreachableError, type BillingPeriod, type User } from '@orienteering/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/kit';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useApi';
import type { Billing, Checkout, Offer } from '../../services/billing';
import { session } from '../../services/session';

interface CheckoutState {
  offers: UseQueryResult<Offer[]>;
  purchase: UseMutationResult<Checkout, Error, BillingPeriod>;
  restore: UseMutationResult<User | null, Error, void>;
}

/** Once the account turns premium, however late the payment clears, the screen closes. */
export function useCheckout(billing: Billing | null): CheckoutState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { premiumUntil, plan } = useAccount();
  const [paidUntilAtFirst] = useState(premiumUntil);
  const isUpgraded = useIsFocused() && plan === 'premium' && premiumUntil !== paidUntilAtFirst;
  useEffect(() => {
    if (!isUpgraded) return;
    showToast(t('billing.welcome'));
    if (navigation.canGoBack()) navigation.goBack();
  }, [isUpgraded, navigation, t]);

  function take(user: User | null): void {
    if (user) session.updateUser(user);
    if (user?.plan !== 'premium') showToast(t('billing.noneActive'), 'info');
  }

  function onError(error: Error): void {
    if (isApiError(error)) return showToast(error.message, 'danger');
    const isOurs = error instanceof UnreachableError;
    showToast(t(isOurs ? 'billing.unconfirmed' : 'billing.storeFailed'), 'danger');
  }

  return {
    offers: useQuery({
      queryKey: ['offers', billing?.store],
      queryFn: async () => (await billing?.getOffers()) ?? [],
    }),
    purchase: useAction((period) => billing!.purchase(period), {
      onSuccess: (checkout) => checkout.outcome === 'delivered' && take(checkout.user),
      onError,
    }),
    restore: useAction(() => billing!.restore(), { onSuccess: take, onError }),
  };
}
