import { controlLabel, type RaceCourse } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/kit';
import { space, themedStyles } from '../../theme';
import { formatElapsed } from '../../utils/format';
import { Swatch } from './Legend';
import { splitRowsOf, type SplitCell } from './splitRows';
import type { Compared } from './useComparison';

interface SplitComparisonProps {
  course: RaceCourse;
  runners: readonly Compared[];
}

export function SplitComparison({ course, runners }: SplitComparisonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOrdered = course.type === 'standard';
  const rows = splitRowsOf(
    course,
    runners.map(({ result }) => result),
  );

  function linesOf(cell: SplitCell | null, isFinish: boolean): [string, string?] {
    if (!cell) return ['–'];
    if (isOrdered)
      return [(cell.isFastest ? '★ ' : '') + formatElapsed(cell.legS), formatElapsed(cell.atS)];
    return [
      formatElapsed(cell.atS),
      isFinish ? undefined : t('compare.visit', { number: cell.order }),
    ];
  }

  return (
    <View>
      <AppText variant="heading" role="heading">
        {t('compare.splits')}
      </AppText>
      <AppText variant="caption" ink="muted">
        {t(isOrdered ? 'compare.legsKey' : 'compare.visitsKey')}
      </AppText>
      <View role="table" aria-label={t('compare.splits')}>
        <View role="row" style={styles.row}>
          <AppText role="columnheader" variant="caption" ink="muted" style={styles.control}>
            {t('compare.control')}
          </AppText>
          {runners.map(({ result, color }) => (
            <View key={result.id} role="columnheader" style={styles.cell}>
              <Swatch color={color} />
              <AppText variant="caption" numberOfLines={2} style={styles.name}>
                {result.displayName}
              </AppText>
            </View>
          ))}
        </View>
        {rows.map(({ seq, cells }) => (
          <View key={seq} role="row" style={styles.row}>
            <AppText role="rowheader" variant="label" style={styles.control}>
              {seq === null
                ? t('common.finish')
                : controlLabel(course.type, course.controls[seq - 1]!)}
            </AppText>
            {cells.map((cell, column) => {
              const [main, aside] = linesOf(cell, seq === null);
              return (
                <View
                  key={column}
                  role="cell"
                  style={[styles.cell, styles.edged, { borderColor: runners[column]!.color }]}
                >
                  <AppText variant="label" ink={cell?.isFastest ? 'brand' : 'text'} tabular>
                    {main}
                  </AppText>
                  <AppText variant="caption" ink="muted" tabular>
                    {aside}
                  </AppText>
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  control: { flex: 0.8 },
  cell: { flex: 1, alignItems: 'flex-end' },
  // The colour says whose column it is once the names have scrolled away.
  edged: { paddingRight: space.xs, borderRightWidth: 2 },
  name: { maxWidth: '100%', textAlign: 'right' },
}));
