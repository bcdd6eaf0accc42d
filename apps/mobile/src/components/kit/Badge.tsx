import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { font, radius, space, toneColors, useColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const ink = tone === 'neutral' ? 'muted' : tone;
  return (
    <View style={[styles.badge, { backgroundColor: toneColors(useColors(), tone).tint }]}>
      {icon && <Icon name={icon} size={13} ink={ink} />}
      <AppText variant="caption" ink={ink} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { fontFamily: font.semibold, flexShrink: 1 },
});
