import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tintOf, useColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS = {
  brand: 'checkmark-circle-outline',
  info: 'information-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} satisfies Partial<Record<Tone, IconName>>;

interface NoticeProps {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  /** What to do about it: usually a button. */
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tintOf(useColors(), tone) }]}
    >
      <Icon name={icon ?? ICONS[tone]} ink={tone} />
      <View style={styles.body}>
        {title && (
          <AppText variant="label" ink={tone}>
            {title}
          </AppText>
        )}
        <AppText>{message}</AppText>
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.md },
  body: { flex: 1, gap: space.xs },
  actions: { gap: space.sm, marginTop: space.xs },
});
