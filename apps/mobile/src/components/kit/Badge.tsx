import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { font, radius, space, tintOf, useColors, type Tone } from '../../theme';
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
    <View style={[styles.badge, { backgroundColor: tintOf(useColors(), tone) }]}>
      {icon && <Icon name={icon} size={13} ink={ink} />}
      <AppText variant="caption" ink={ink} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  label: { fontFamily: font.semibold, flexShrink: 1 },
});
