import type { RaceCourse, Result } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Row } from '../../components/kit';
import { radius, space, themedStyles } from '../../theme';
import { formatElapsed } from '../../utils/format';
import { legsOf } from './legs';

export interface SplitContext {
  course: RaceCourse;
  /** Empty where runners choose their own order, and so their own legs. */
  fastest: ReadonlyMap<string, number>;
}

export function SplitGrid({
  result,
  course,
  fastest,
}: SplitContext & { result: Result }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = (seq: number | null) => {
    if (seq === null) return t('common.finish');
    return course.type === 'standard' ? seq : course.controls[seq - 1]?.code;
  };
  return (
    <Row wrap gap="xs">
      {legsOf(result).map(({ key, seq, legS, atS }) => {
        const isFastest = result.rank !== null && fastest.get(key) === legS;
        return (
          <View key={key} style={[styles.cell, isFastest && styles.fastest]}>
            <AppText variant="caption" ink={isFastest ? 'brand' : 'muted'}>
              {nameOf(seq)}
              {isFastest && ' ★'}
            </AppText>
            <AppText variant="label" ink={isFastest ? 'brand' : 'text'} tabular>
              {formatElapsed(legS)}
            </AppText>
            <AppText variant="caption" ink="muted" tabular>
              {formatElapsed(atS)}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    minWidth: 62,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  fastest: { backgroundColor: colors.brandTint },
}));
