import { useState } from 'react';
import { z } from 'zod';
import { useAccount, useIsPremium, usePremiumGate } from '../../hooks/useAccount';
import { documentsOf } from '../../services/documents';

/** Remembered from race to race. Turning it on without Premium opens Upgrade. */
export function useVoiceChoice(): [isOn: boolean, choose: (isOn: boolean) => void] {
  const documents = documentsOf(useAccount().id);
  const gate = usePremiumGate();
  const [wanted, setWanted] = useState(() => documents.read('voice', z.boolean()) ?? true);
  const choose = (isOn: boolean): void =>
    gate('voice', () => {
      documents.write('voice', isOn);
      setWanted(isOn);
    });
  return [useIsPremium() && wanted, choose];
}
