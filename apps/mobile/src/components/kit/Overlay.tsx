import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Not a `Modal`: on iOS, one that is still closing blocks the next, and share sheets and pickers. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
