import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { textStyles, useColors, useScalingText } from '../../theme';

export type Ink = 'text' | 'muted' | 'brand' | 'info' | 'warning' | 'danger' | 'onFill';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  ink?: Ink;
  centred?: boolean;
  /** Digits of one width, for times and tables. Large figures always have them. */
  tabular?: boolean;
  /** Of a heading, in a browser. Only the page's title is 1. */
  'aria-level'?: 1 | 2;
}

/** As on a phone's own screens, text that is large already grows less. */
const MOST_SCALE = {
  caption: 2,
  body: 2,
  label: 2,
  heading: 1.8,
  title: 1.5,
  figure: 1.2,
  hero: 1.2,
};

export function AppText({
  variant = 'body',
  ink = 'text',
  centred,
  tabular,
  style,
  maxFontSizeMultiplier,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  const isFigure = variant === 'figure' || variant === 'hero';
  const look = [
    styles.fitted,
    styles[variant],
    { color: colors[ink] },
    centred && styles.centred,
    (tabular || isFigure) && styles.tabular,
    style,
  ];
  const scaling = useScalingText(look, maxFontSizeMultiplier ?? MOST_SCALE[variant]);
  return <Text aria-level={props.role === 'heading' ? 2 : undefined} {...scaling} {...props} />;
}

const styles = StyleSheet.create({
  ...textStyles,
  // In a browser, one long word would otherwise widen the text beyond its parent.
  fitted: { maxWidth: '100%' },
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
