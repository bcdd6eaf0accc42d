import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type FlatListProps, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COLUMN_WIDTH,
  space,
  TEXT_SCALES,
  TextScaleLimit,
  themedStyles,
  useColors,
} from '../../theme';
import { OfflineStrip } from './OfflineStrip';
import { PageHeader } from './PageHeader';

interface PageProps {
  /** Without one there is no header, and the content minds the status bar itself. */
  title?: string;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** The main action, fixed at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** A `PageScroll`, a `PageList`, or anything else that fills the rest, such as a map. */
  children: ReactNode;
}

export function Page({ title, actions, footer, children }: PageProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { bottom, left, right } = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <LinearGradient
      colors={[colors.washFrom, colors.page, colors.washTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.fill, { paddingLeft: left, paddingRight: right }]}
    >
      {title !== undefined && (
        <TextScaleLimit value={TEXT_SCALES.bar}>
          <PageHeader title={title} actions={actions} isTab={isTab} />
          <OfflineStrip />
        </TextScaleLimit>
      )}
      <View style={styles.fill}>{children}</View>
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.footer, { paddingBottom: bottom }]}
        >
          <View style={[styles.column, styles.footerContent]}>
            <TextScaleLimit value={TEXT_SCALES.bar}>{footer}</TextScaleLimit>
          </View>
        </KeyboardStickyView>
      )}
    </LinearGradient>
  );
}

/** A centred column whose end clears the tab bar or the home bar. */
function useColumnStyle(): StyleProp<ViewStyle> {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const coveredHeight = use(BottomTabBarHeightContext) ?? bottom;
  return [styles.column, styles.content, { paddingBottom: coveredHeight + space.lg }];
}

// Room for the footer and a field's error between the caret and the keyboard.
const KEYBOARD_CLEARANCE = 120;

export function PageScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      // So that a keyboard can scroll a page with no control on it.
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useColumnStyle()}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

interface PageListProps<Item> extends FlatListProps<Item> {
  /** Rows close together, as in a table. */
  dense?: boolean;
  /** Runs when the list is pulled down. */
  refresh?: () => Promise<unknown>;
}

export function PageList<Item>({ dense, refresh, ...props }: PageListProps<Item>): ReactElement {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void refresh!().finally(() => setRefreshing(false));
  }
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      {...(refresh && { refreshing, onRefresh })}
      contentContainerStyle={[useColumnStyle(), dense && { gap: space.xs }]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  footer: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
