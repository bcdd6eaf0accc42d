import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's Back while the caller is mounted. */
export function useBackButton(onBack: () => void): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => back.remove();
  }, []);
}
