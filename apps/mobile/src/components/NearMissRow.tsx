import { controlLabel, type NearMiss, type RaceCourse } from '@orienteering/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatElapsed, formatLength } from '../utils/format';
import { ListRow, Row } from './kit';

const ICONS = {
  grantable: 'help-circle-outline',
  reached: 'time-outline',
  tooFar: 'close-circle-outline',
} as const;
const INKS = { grantable: 'text', reached: 'muted', tooFar: 'muted' } as const;

export function labelOfMiss(course: RaceCourse, { seq }: NearMiss): string {
  return controlLabel(course.type, course.controls[seq - 1]!);
}

/** Where only some controls are expected, one that the track never came near was not missed. */
export function missesWorthShowing(course: RaceCourse, misses: readonly NearMiss[]): NearMiss[] {
  const needsAll = course.type === 'standard' || course.type === 'freeOrder';
  return misses.filter(({ standing }) => needsAll || standing !== 'tooFar');
}

interface NearMissRowProps {
  course: RaceCourse;
  miss: NearMiss;
  granted?: boolean;
  /** Brings it into view on the map. */
  onShow: (miss: NearMiss) => void;
  /** A button beside it. */
  children?: ReactNode;
}

export function NearMissRow(props: NearMissRowProps): ReactElement {
  const { course, miss, granted, onShow, children } = props;
  const { t } = useTranslation();
  return (
    <Row>
      <View style={styles.words}>
        <ListRow
          icon={granted ? 'checkmark-circle-outline' : ICONS[miss.standing]}
          ink={INKS[miss.standing]}
          title={t('summary.misses.control', { label: labelOfMiss(course, miss) })}
          detail={t(`summary.misses.${miss.standing}`, {
            distance: formatLength(miss.distanceM),
            time: formatElapsed(miss.atMs / 1000),
            accuracy: Math.ceil(miss.accuracyM),
          })}
          trailing={null}
          onPress={() => onShow(miss)}
        />
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
