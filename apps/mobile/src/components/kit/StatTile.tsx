import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { AppText, type Ink } from './AppText';

interface StatTileProps {
  label: string;
  value: string;
  ink?: Ink;
}

/** A figure over its name. Tiles share a `Row` equally. */
export function StatTile({ label, value, ink }: StatTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile} accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant="title" ink={ink} tabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" ink="muted" centred>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
}));
