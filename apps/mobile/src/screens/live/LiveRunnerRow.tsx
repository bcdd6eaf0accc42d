import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ListRow } from '../../components/kit';
import { radius, space, themedStyles } from '../../theme';
import { formatTimeOfDay } from '../../utils/format';
import { describeResult } from '../results/describeResult';
import type { LiveRunner } from './liveRunners';

interface LiveRunnerRowProps {
  runner: LiveRunner;
  selected: boolean;
  onPress: () => void;
}

export function LiveRunnerRow({ runner, selected, onPress }: LiveRunnerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, status, position, lastControl, stale } = runner;
  const progress = lastControl
    ? t('live.lastControl', { control: lastControl })
    : t('live.noControl');
  const remark = position
    ? stale && t('live.lastSeen', { time: formatTimeOfDay(position.at) })
    : t('live.noPosition');
  const whereabouts = remark ? `${progress} · ${remark}` : progress;
  const absentIcon = status === 'running' ? 'person-outline' : 'flag-outline';
  const staleBadge = stale ? <Badge label={t('live.stale')} tone="warning" /> : null;

  return (
    <View style={[styles.row, selected && styles.selected]}>
      <ListRow
        title={name ?? t('live.unnamed')}
        detail={status === 'running' ? whereabouts : describeResult(runner)}
        icon={position ? (selected ? 'locate' : 'locate-outline') : absentIcon}
        badge={staleBadge}
        trailing={null}
        onPress={position ? onPress : undefined}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.brandTint },
}));
