import { distanceM, isAccurateEnough, isAway, type RaceCourse } from '@orienteering/core';
import { WORST_STARTING_ACCURACY_M, WORST_USABLE_ACCURACY_M } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Notice, Row } from '../../components/kit';
import { isGoodEnoughToStart, type DeviceFix } from '../../services/race';
import { space, themedStyles, useColors } from '../../theme';
import { formatLength } from '../../utils/format';

/** The accuracy that lights each bar. */
const BARS_M = [WORST_USABLE_ACCURACY_M, WORST_STARTING_ACCURACY_M, 10, 5];

export function SignalCard(props: { course: RaceCourse; fix?: DeviceFix }): ReactElement {
  const { course, fix } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const accuracyM = fix?.accuracyM ?? Infinity;
  const hasSignal = !!fix && accuracyM !== Infinity;
  const isReady = hasSignal && isGoodEnoughToStart(fix);
  const ink = isReady ? 'brand' : 'warning';
  const fromStartM = fix ? distanceM(fix, course.start) : 0;
  const isElsewhere = isAway({ accuracyM }, fromStartM, course.punchRadiusM);
  const cannotPunch =
    hasSignal && course.punchMethod !== 'qr' && !isAccurateEnough(accuracyM, course.punchRadiusM);

  return (
    <Card>
      <Row gap="md" accessible>
        <View style={styles.bars}>
          {BARS_M.map((limitM, index) => {
            const backgroundColor = accuracyM <= limitM ? colors[ink] : colors.line;
            return (
              <View
                key={limitM}
                style={[styles.bar, { height: 9 * (index + 1), backgroundColor }]}
              />
            );
          })}
        </View>
        <View style={styles.words}>
          <AppText variant="heading">
            {t(`prestart.gps.${hasSignal ? (isReady ? 'ready' : 'weak') : 'searching'}`)}
          </AppText>
          <AppText ink="muted">
            {hasSignal
              ? t('prestart.gps.fromStart', { distance: formatLength(fromStartM) })
              : t('prestart.gps.searchingHint')}
          </AppText>
        </View>
        {hasSignal && (
          <AppText variant="figure" ink={ink}>
            {t('prestart.gps.accuracy', { value: Math.ceil(accuracyM) })}
          </AppText>
        )}
      </Row>
      {isElsewhere && <Notice tone="warning" message={t('prestart.gps.awayWarning')} />}
      {cannotPunch && (
        <Notice
          tone="warning"
          message={t('prestart.gps.tooPoorToPunch', { needed: 2 * course.punchRadiusM })}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(() => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 7, borderRadius: space.xs / 2 },
  words: { flex: 1 },
}));
