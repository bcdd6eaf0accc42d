import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Row, Touchable } from '../../components/kit';
import { radius, space, themedStyles } from '../../theme';

export interface PointRowProps {
  mark: ReactNode;
  title: string;
  detail?: string;
  problem?: string;
  warning?: string;
  selected: boolean;
  onPress: () => void;
  children?: ReactNode;
}

/** A line of the control list: the start, a control or the finish. */
export function PointRow(props: PointRowProps): ReactElement {
  const { mark, title, detail, problem, warning, selected, onPress, children } = props;
  const styles = useStyles();
  return (
    <Row style={[styles.row, selected && styles.selected]}>
      <Touchable onPress={onPress} style={styles.main}>
        <View style={styles.mark}>{mark}</View>
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          {!!detail && (
            <AppText variant="caption" ink="muted">
              {detail}
            </AppText>
          )}
          {!!(problem ?? warning) && (
            <AppText variant="caption" ink={problem ? 'danger' : 'warning'}>
              {problem ?? warning}
            </AppText>
          )}
        </View>
      </Touchable>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    gap: 0,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.brandTint },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 6 },
  mark: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  text: { flex: 1 },
}));
