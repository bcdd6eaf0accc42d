import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useObserved } from '../../hooks/useObserved';
import { radius, space, useColors } from '../../theme';
import { createStore } from '../../utils/store';
import { AppText } from './AppText';

type ToastTone = 'brand' | 'info' | 'warning' | 'danger';

const shownToast = createStore<{ message: string; tone: ToastTone } | null>(null);

/** Below the header and the offline strip. */
const LANE_TOP = 84;

const readingTimeMs = (message: string): number => 2000 + 45 * message.length;

export function showToast(message: string, tone: ToastTone = 'brand'): void {
  shownToast.set({ message, tone });
}

export function ToastHost(): ReactElement | null {
  const toast = useObserved(shownToast);
  const colors = useColors();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => shownToast.set(null), readingTimeMs(toast.message));
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  // In the brand's colour, it would pass for one of the buttons under it.
  const backgroundColor = toast.tone === 'brand' ? colors.text : colors[toast.tone];
  return (
    <View style={[styles.lane, { top: top + LANE_TOP }]}>
      <View role="alert" style={[styles.pill, { backgroundColor, borderColor: colors.surface }]}>
        <AppText variant="label" ink="onFill" centred>
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: 480,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    // Sets it off from whatever lies under it.
    borderWidth: 2,
  },
});
