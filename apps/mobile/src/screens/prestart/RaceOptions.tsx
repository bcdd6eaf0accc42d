import type { CourseType } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, SwitchRow } from '../../components/kit';
import { useIsPremium } from '../../hooks/useAccount';
import { announce } from '../../services/cues';

type Choice = [isOn: boolean, choose: (isOn: boolean) => void];

interface RaceOptionsProps {
  courseType: CourseType;
  voice: Choice;
  /** Only in a live event. */
  sharing?: Choice;
}

export function RaceOptions({ courseType, voice, sharing }: RaceOptionsProps): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const [hasVoice, setVoice] = voice;
  const spoken = courseType === 'standard' ? 'voiceWithDrift' : 'voiceDetail';
  return (
    <Card>
      {sharing && (
        <SwitchRow
          icon="radio-outline"
          title={t('prestart.live')}
          detail={t('prestart.liveDetail')}
          value={sharing[0]}
          onChange={sharing[1]}
        />
      )}
      <SwitchRow
        icon={isPremium ? 'chatbubble-ellipses-outline' : 'diamond-outline'}
        title={t('prestart.voice')}
        detail={t(`prestart.${isPremium ? spoken : 'voicePremium'}`)}
        value={hasVoice}
        onChange={setVoice}
      />
      <ListRow
        icon="volume-high-outline"
        title={t('prestart.soundCheck')}
        detail={t('prestart.soundCheckDetail')}
        trailing={null}
        onPress={() =>
          announce({ sound: 'punch', speech: hasVoice ? t('prestart.soundCheck') : '' })
        }
      />
    </Card>
  );
}
