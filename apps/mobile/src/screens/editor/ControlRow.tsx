import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText, Icon, IconButton, Row, Touchable } from '../../components/kit';
import { radius, space, themedStyles } from '../../theme';
import type { Placing } from './usePlacing';

interface PointRowProps {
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

interface ControlRowProps extends Omit<PointRowProps, 'mark' | 'onPress' | 'children'> {
  index: number;
  name: string;
  isLast: boolean;
  /** Null on a course that cannot be changed. */
  placing: Placing | null;
  onSelect: (index: number) => void;
}

const SWIPE_WIDTH = 120;

export const ControlRow = memo(function ControlRow(props: ControlRowProps): ReactElement {
  const { index, name, isLast, placing, onSelect, ...text } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const row = (
    <PointRow
      {...text}
      mark={
        <AppText variant="caption" tabular maxFontSizeMultiplier={1.2}>
          {index + 1}
        </AppText>
      }
      onPress={() => onSelect(index)}
    >
      {placing && (
        <>
          <IconButton
            icon="chevron-up"
            ink="muted"
            label={t('editor.earlier', { name })}
            disabled={index === 0}
            onPress={() => placing.reorder(index, index - 1)}
          />
          <IconButton
            icon="chevron-down"
            ink="muted"
            label={t('editor.later', { name })}
            disabled={isLast}
            onPress={() => placing.reorder(index, index + 1)}
          />
          <IconButton
            icon="trash-outline"
            ink="muted"
            label={t('editor.delete', { name })}
            onPress={() => placing.remove(index)}
          />
        </>
      )}
    </PointRow>
  );
  if (!placing) return row;

  return (
    <Swipeable
      rightThreshold={0.75 * SWIPE_WIDTH}
      containerStyle={styles.behind}
      renderRightActions={() => (
        <View style={styles.bin}>
          <Icon name="trash" ink="onFill" />
        </View>
      )}
      onSwipeableWillOpen={() => placing.remove(index)}
    >
      {row}
    </Swipeable>
  );
});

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
  behind: { backgroundColor: colors.surface },
  bin: {
    width: SWIPE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
