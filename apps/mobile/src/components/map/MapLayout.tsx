import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TEXT_SCALES, TextScaleLimit, themedStyles, useIsDesk } from '../../theme';

interface MapLayoutProps {
  map: ReactNode;
  /** On a phone, the most of the height that the panel takes. */
  panelShare?: number;
  /** The panel always takes its share, as a list with no height of its own needs. */
  fixedPanel?: boolean;
  /** The page's footer clears the home bar already. */
  aboveFooter?: boolean;
  /** The panel. It brings its own padding and scrolling. */
  children: ReactNode;
}

const DESK_PANEL_WIDTH = 400;

/** A map with a panel: below it on a phone, and beside it at a desk. */
export function MapLayout(props: MapLayoutProps): ReactElement {
  const { map, panelShare = 0.5, fixedPanel, aboveFooter, children } = props;
  const styles = useStyles();
  const isDesk = useIsDesk();
  const { bottom } = useSafeAreaInsets();
  const share = `${panelShare * 100}%` as const;
  const below = [styles.below, fixedPanel ? { height: share } : { maxHeight: share }];
  return (
    <View style={[styles.fill, isDesk && styles.row]}>
      <View style={styles.fill}>
        <TextScaleLimit value={TEXT_SCALES.overMap}>{map}</TextScaleLimit>
      </View>
      <View
        style={[
          styles.panel,
          isDesk ? styles.beside : below,
          !aboveFooter && { paddingBottom: bottom },
        ]}
      >
        <TextScaleLimit value={TEXT_SCALES.bar}>{children}</TextScaleLimit>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { borderColor: colors.line, backgroundColor: colors.surface },
  below: { borderTopWidth: 1 },
  beside: { width: DESK_PANEL_WIDTH, borderLeftWidth: 1 },
}));
