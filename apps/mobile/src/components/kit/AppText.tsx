import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { textStyles, useColors } from '../../theme';

export type Ink = 'text' | 'muted' | 'brand' | 'info' | 'warning' | 'danger' | 'onFill';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  ink?: Ink;
  centred?: boolean;
  /** Digits of one width, for times and tables. Large figures always have them. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  ink = 'text',
  centred,
  tabular,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  const isFigure = variant === 'figure' || variant === 'hero';
  return (
    <Text
      maxFontSizeMultiplier={isFigure ? 1.2 : 2}
      style={[
        styles[variant],
        { color: colors[ink] },
        centred && styles.centred,
        (tabular || isFigure) && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
