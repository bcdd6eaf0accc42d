import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm, Card, ListRow, showToast } from '../../components/kit';
import { useAccount, useIsPremium } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useApi';
import { usePendingRuns } from '../../hooks/useLocalRuns';
import { deleteAccount, signOut } from '../../services/leaving';

export function LeavingCard(): ReactElement {
  const { t } = useTranslation();
  const user = useAccount();
  const isPremium = useIsPremium();
  const unsyncedCount = usePendingRuns().length;
  const leave = useAction(signOut);
  const erase = useAction(deleteAccount, { onSuccess: () => showToast(t('profile.delete.done')) });
  const disabled = leave.isPending || erase.isPending;

  async function confirmSignOut(): Promise<void> {
    const confirmed =
      unsyncedCount === 0 ||
      (await askToConfirm({
        title: t('profile.signOut.title'),
        message: t('profile.signOut.message', { count: unsyncedCount }),
        confirmLabel: t('profile.signOut.confirm'),
      }));
    if (confirmed) leave.mutate();
  }

  async function confirmDeletion(): Promise<void> {
    const warning = t('profile.delete.message');
    const confirmed = await askToConfirm({
      title: t('profile.delete.title'),
      message: isPremium ? `${warning} ${t('profile.delete.subscription')}` : warning,
      confirmLabel: t('profile.delete.confirm'),
      destructive: true,
    });
    if (confirmed) erase.mutate(user.id);
  }

  return (
    <Card>
      <ListRow
        icon="log-out-outline"
        title={t('profile.signOut.label')}
        trailing={null}
        disabled={disabled}
        onPress={confirmSignOut}
      />
      <ListRow
        icon="trash-outline"
        ink="danger"
        title={t('profile.delete.label')}
        trailing={null}
        disabled={disabled}
        onPress={confirmDeletion}
      />
    </Card>
  );
}
