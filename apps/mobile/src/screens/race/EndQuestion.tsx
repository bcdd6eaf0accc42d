import { isComplete } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Sheet } from '../../components/kit';
import { describeMissing } from '../../services/cues';
import { recorder, type LiveRace } from '../../services/race';
import { formatElapsed } from '../../utils/format';

interface EndQuestionProps {
  /** `arrived`: the runner has reached the finish with controls still to get. */
  about: 'finish' | 'arrived' | 'quit';
  race: LiveRace;
  onKeepGoing: () => void;
}

/** Keep going comes last, under the thumb, so that a second stray tap ends nothing. */
export function EndQuestion({ about, race, onKeepGoing }: EndQuestionProps): ReactElement {
  const { course } = race.setup;
  const { punches, arrivalMs } = race.state;
  const { t } = useTranslation();
  const isQuit = about === 'quit';
  const isMispunch = course.type !== 'rogaining' && !isComplete(course, punches);
  const outlook = t(isMispunch ? 'race.mispunchWarning' : 'race.clockStops');
  // Going on from the finish gives up the time of arrival, which a stray touch must not do.
  const onClose = about === 'arrived' ? undefined : onKeepGoing;
  return (
    <Sheet title={t(`race.question.${about}`)} onClose={onClose}>
      <AppText variant="heading">
        {isQuit ? t('race.quitMessage') : `${describeMissing(course, punches)} ${outlook}`}
      </AppText>
      {!isQuit && arrivalMs !== null && (
        <AppText>{t('race.arrival', { time: formatElapsed(arrivalMs / 1000) })}</AppText>
      )}
      <Button
        label={t(isQuit ? 'race.quitNow' : 'race.finishNow')}
        look={isQuit || isMispunch ? 'danger' : 'primary'}
        onPress={isQuit ? recorder.quit : recorder.finish}
      />
      <Button label={t('race.keepGoing')} look="secondary" onPress={onKeepGoing} />
    </Sheet>
  );
}
