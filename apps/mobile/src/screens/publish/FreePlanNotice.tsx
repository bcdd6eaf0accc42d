import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components/kit';
import { formatMoment } from '../../utils/format';
import { useOpenEvents } from './useOpenEvents';

/** Names the event that fills the free plan, before the server has to refuse a second. */
export function FreePlanNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open] = useOpenEvents();
  if (!open) return null;
  return (
    <Notice
      tone="warning"
      icon="diamond-outline"
      title={t('publish.freePlan')}
      message={t('publish.freeLimit', { name: open.name, moment: formatMoment(open.closesAt) })}
    >
      <Button
        look="outline"
        label={t('publish.manageOpen')}
        onPress={() => navigation.navigate('ManageEvent', { eventId: open.id })}
      />
    </Notice>
  );
}
