import { splitsOf, type Punch, type RaceCourse, type Split } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Row } from '../../components/kit';
import { space, themedStyles } from '../../theme';
import { formatElapsed } from '../../utils/format';

interface SplitsTableProps {
  course: RaceCourse;
  punches: readonly Punch[];
  elapsedS: number | null;
}

export function SplitsTable({ course, punches, elapsedS }: SplitsTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function nameOf({ seq }: Split, index: number): string {
    if (seq === null) return t('common.finish');
    const { code, points } = course.controls[seq - 1]!;
    const name = t(`summary.splits.name.${course.type}`, { seq, code, count: points });
    return punches[index]!.method === 'review' ? t('summary.splits.granted', { name }) : name;
  }

  const heading = [t('summary.splits.control'), t('summary.splits.leg'), t('summary.splits.total')];
  const rows = splitsOf(punches, elapsedS).map((split, index) => [
    nameOf(split, index),
    formatElapsed(split.legS),
    formatElapsed(split.atS),
  ]);
  return (
    <View role="table" aria-label={t('summary.splits.title')}>
      {[heading, ...rows].map((cells, row) => (
        <Row key={row} role="row" accessible style={[styles.row, row > 0 && styles.ruled]}>
          {cells.map((text, column) => (
            <AppText
              key={column}
              role={row === 0 ? 'columnheader' : 'cell'}
              variant={row === 0 ? 'caption' : 'body'}
              ink={row === 0 ? 'muted' : 'text'}
              tabular
              style={column === 0 ? styles.name : styles.time}
            >
              {text}
            </AppText>
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.sm },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  name: { flex: 2 },
  time: { flex: 1, textAlign: 'right' },
}));
