import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next: a button or two. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const hasActions = !!children;
  return (
    <View style={styles.state}>
      <Icon name={icon} size={56} />
      <AppText variant="heading" role="heading" centred>
        {title}
      </AppText>
      <AppText ink="muted" centred style={styles.message}>
        {message}
      </AppText>
      {hasActions && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  message: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 280, gap: space.sm, marginTop: space.md },
});
