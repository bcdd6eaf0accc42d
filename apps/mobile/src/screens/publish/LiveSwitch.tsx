import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/kit';
import { useIsPremium, usePremiumGate } from '../../hooks/useAccount';

interface LiveSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** Turning it on needs premium. Anyone may turn it off. */
export function LiveSwitch({ onChange, ...props }: LiveSwitchProps): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const gate = usePremiumGate();
  return (
    <SwitchRow
      icon={isPremium ? 'radio-outline' : 'diamond-outline'}
      title={t('publish.live')}
      detail={t(isPremium ? 'publish.liveDetail' : 'publish.livePremium')}
      onChange={(on) => (on ? gate('live', () => onChange(true)) : onChange(false))}
      {...props}
    />
  );
}
