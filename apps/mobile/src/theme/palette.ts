const light = {
  page: '#f8fafb',
  surface: '#ffffff',
  /** A quiet fill on a page or a surface: tiles, chips, secondary buttons. */
  raised: '#eef2f5',
  text: '#111827',
  muted: '#5b6472',
  line: 'rgba(15, 23, 41, 0.09)',
  fieldLine: '#7f8a99',
  brand: '#047857',
  /** Text on a fill of `brand`, `danger`, `warning` or `info`. */
  onFill: '#ffffff',
  brandTint: '#ecfdf5',
  danger: '#b91c1c',
  dangerTint: '#fef2f2',
  warning: '#a34b08',
  warningTint: '#fffbeb',
  info: '#1d4ed8',
  infoTint: '#eff6ff',
  scrim: 'rgba(0, 0, 0, 0.5)',
  tabBar: 'rgba(255, 255, 255, 0.95)',
  shadow: '0 2px 8px rgba(0, 0, 0, 0.06)',
  washFrom: '#e5f5f1',
  washTo: '#edf3fb',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0f1729',
  surface: '#162032',
  raised: '#1e2d42',
  text: '#f1f5f9',
  muted: '#a9b6c9',
  line: 'rgba(255, 255, 255, 0.09)',
  fieldLine: '#6b7a90',
  brand: '#10b981',
  onFill: '#0f1729',
  brandTint: '#0a2e1f',
  danger: '#f87171',
  dangerTint: '#3b1520',
  warning: '#fbbf24',
  warningTint: '#2e2008',
  info: '#93c5fd',
  infoTint: '#0f2340',
  scrim: 'rgba(0, 0, 0, 0.75)',
  tabBar: 'rgba(11, 18, 32, 0.88)',
  shadow: '0 4px 12px rgba(0, 0, 0, 0.15)',
  washFrom: '#0f2a34',
  washTo: '#132039',
};

export const PALETTES = { light, dark };

export type Tone = 'neutral' | 'brand' | 'info' | 'warning' | 'danger';

export function tintOf(colors: Palette, tone: Tone): string {
  return tone === 'neutral' ? colors.raised : colors[`${tone}Tint`];
}
