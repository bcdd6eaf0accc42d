import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';

export interface OverlayProps {
  label: string;
  onClose?: () => void;
  children: ReactNode;
}

/** Not a `Modal`: on iOS, one that is still closing blocks the next, and share sheets and pickers. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  useBackButton(() => onClose?.());
  return (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
