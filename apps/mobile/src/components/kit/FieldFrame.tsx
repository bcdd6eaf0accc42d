import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above any input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <AppText variant="caption" ink="muted">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText variant="caption" ink="danger" role="alert">
          {error}
        </AppText>
      ) : (
        !!hint && (
          <AppText variant="caption" ink="muted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: space.xs } });
