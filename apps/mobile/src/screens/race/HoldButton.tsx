import { useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/kit';
import { radius, space, themedStyles } from '../../theme';

interface HoldButtonProps {
  label: string;
  onHold: () => void;
  /** A plain tap, which is all that a screen reader or a keyboard can give. */
  onPress: () => void;
}

const HOLD_MS = 1500;

export function HoldButton({ label, onHold, onPress }: HoldButtonProps): ReactElement {
  const styles = useStyles();
  const [held] = useState(() => new Animated.Value(0));
  const fillTo = (toValue: number, duration: number): void =>
    Animated.timing(held, {
      toValue,
      duration,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();

  return (
    <Touchable
      aria-label={label}
      delayLongPress={HOLD_MS}
      onPressIn={() => fillTo(1, HOLD_MS)}
      onPressOut={() => fillTo(0, 150)}
      onLongPress={onHold}
      onPress={onPress}
      style={styles.button}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.fill, { transform: [{ scaleX: held }] }]}
      />
      <Icon name="flag-outline" ink="text" />
      <AppText variant="heading" selectable={false} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.text,
  },
  fill: { opacity: 0.45, backgroundColor: colors.brand, transformOrigin: 'left' },
  label: { flexShrink: 1 },
}));
