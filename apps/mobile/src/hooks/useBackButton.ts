import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { useIsCovered } from '../navigation/useIsCovered';

/** Takes over Android's Back while the caller is mounted and its screen is on top. */
export function useBackButton(onBack: () => void): void {
  const handle = useEffectEvent(onBack);
  const isCovered = useIsCovered();
  useEffect(() => {
    if (isCovered) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => back.remove();
  }, [isCovered]);
}
