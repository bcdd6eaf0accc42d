import { isComplete, latePenalty } from '@orienteering/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Page, Row } from '../../components/kit';
import { QrScanner } from '../../components/scanner/QrScanner';
import { useAwakeScreen } from '../../hooks/useAwakeScreen';
import { useBackButton } from '../../hooks/useBackButton';
import { recorder, type LiveRace } from '../../services/race';
import { COLUMN_WIDTH, space } from '../../theme';
import { CueBanner } from './CueBanner';
import { EndQuestion } from './EndQuestion';
import { HoldButton } from './HoldButton';
import { RaceMap } from './RaceMap';
import { RaceWarnings } from './RaceWarnings';
import { Scoreboard } from './Scoreboard';

export function RaceView({ race }: { race: LiveRace }): ReactElement {
  const { course, simulated } = race.setup;
  const { punches, stayFromMs, end } = race.state;
  const { t } = useTranslation();
  useAwakeScreen();
  const [asking, setAsking] = useState<'finish' | 'quit' | null>(null);
  // Holds the punches at opening, so that the next punch closes the scanner.
  const [scanningAfter, setScanningAfter] = useState<number | null>(null);
  const isScanning = scanningAfter === punches.length;
  const hasArrived = stayFromMs !== null && !end;

  // Back closes the scanner at most. Leaving would let Android shut the speech engine down.
  useBackButton(() => setScanningAfter(null));

  // A thumb resting on the button must not be enough to throw a race away.
  function finishOrAsk(): void {
    const isLosingPoints = latePenalty(course, recorder.nowMs() / 1000) > 0;
    if (isComplete(course, punches) || isLosingPoints) void recorder.finish();
    else setAsking('finish');
  }

  const footer = (
    <>
      {course.punchMethod !== 'gps' && (
        <Button
          label={t(isScanning ? 'race.scan.close' : 'race.scan.open')}
          icon={isScanning ? 'map-outline' : 'qr-code-outline'}
          onPress={() => setScanningAfter(isScanning ? null : punches.length)}
          style={styles.scan}
        />
      )}
      <Row gap="lg">
        <Button
          label={t('race.quit')}
          look="secondary"
          onPress={() => setAsking('quit')}
          style={styles.quit}
        />
        <HoldButton
          label={t('race.holdToFinish')}
          onPress={() => setAsking('finish')}
          onHold={finishOrAsk}
        />
      </Row>
    </>
  );

  return (
    <>
      <Page footer={footer}>
        <Scoreboard race={race} />
        <View style={styles.stage}>
          <RaceMap race={race} />
          {isScanning && <QrScanner onScan={recorder.scan} />}
          <View style={styles.messages}>
            <RaceWarnings usesGps={!simulated} />
            <CueBanner />
          </View>
        </View>
      </Page>
      {(hasArrived || asking) && (
        <EndQuestion
          about={asking ?? 'arrived'}
          race={race}
          onKeepGoing={asking ? () => setAsking(null) : recorder.keepGoing}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  messages: {
    position: 'absolute',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'box-none',
  },
  quit: { minWidth: 72 },
  scan: { minHeight: 60 },
});
