import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components/kit';
import { useIsPremium } from '../../hooks/useAccount';
import { formatMoment } from '../../utils/format';
import { useOpenEvents } from './useOpenEvents';

/** Names an event that a new one would clash with: it fills the free plan, or has this course. */
export function OpenEventNotice({ courseId }: { courseId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const open = useOpenEvents().find((event) => !isPremium || event.courseId === courseId);
  if (!open) return null;
  const facts = { name: open.name, moment: formatMoment(open.closesAt) };
  return (
    <Notice
      tone={isPremium ? 'info' : 'warning'}
      icon={isPremium ? 'flag-outline' : 'diamond-outline'}
      title={t(isPremium ? 'publish.hasEvent' : 'publish.freePlan')}
      message={t(isPremium ? 'publish.secondEvent' : 'publish.freeLimit', facts)}
    >
      <Button
        look="outline"
        label={t('publish.manageOpen')}
        onPress={() => navigation.navigate('ManageEvent', { eventId: open.id })}
      />
    </Notice>
  );
}
