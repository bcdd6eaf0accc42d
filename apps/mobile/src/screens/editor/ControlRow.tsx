import { MOST_CONTROL_POINTS, type CourseType } from '@orienteering/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText, Icon, IconButton } from '../../components/kit';
import { themedStyles } from '../../theme';
import { PointRow, type PointRowProps } from './PointRow';
import type { Placing } from './usePlacing';

interface ControlRowProps extends Omit<PointRowProps, 'mark' | 'onPress' | 'children'> {
  index: number;
  name: string;
  type: CourseType;
  points: number;
  isLast: boolean;
  /** Null on a course that cannot be changed. */
  placing: Placing | null;
  onSelect: (index: number) => void;
}

const SWIPE_WIDTH = 120;
const POINTS_STEP = 10;

export const ControlRow = memo(function ControlRow(props: ControlRowProps): ReactElement {
  const { index, name, type, points, isLast, placing, onSelect, ...text } = props;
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
      {placing && type === 'standard' && (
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
        </>
      )}
      {placing && type === 'rogaining' && (
        <>
          <IconButton
            icon="remove-circle-outline"
            ink="muted"
            label={t('editor.fewerPoints', { name })}
            disabled={points < POINTS_STEP}
            onPress={() => placing.score(index, points - POINTS_STEP)}
          />
          <IconButton
            icon="add-circle-outline"
            ink="muted"
            label={t('editor.morePoints', { name })}
            disabled={points + POINTS_STEP > MOST_CONTROL_POINTS}
            onPress={() => placing.score(index, points + POINTS_STEP)}
          />
        </>
      )}
      {placing && (
        <IconButton
          icon="trash-outline"
          ink="muted"
          label={t('editor.delete', { name })}
          onPress={() => placing.remove(index)}
        />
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
  behind: { backgroundColor: colors.surface },
  bin: {
    width: SWIPE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
