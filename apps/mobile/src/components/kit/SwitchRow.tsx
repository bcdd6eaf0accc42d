import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the system's own is too small a target in a browser. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.fieldLine },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onFill },
}));
