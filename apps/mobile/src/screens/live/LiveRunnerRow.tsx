import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ListRow } from '../../components/kit';
import { RunBadge } from '../../components/RunBadge';
import { radius, space, themedStyles } from '../../theme';
import { formatTimeOfDay } from '../../utils/format';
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
    : status === 'running' && t('live.noPosition');
  const staleBadge = stale ? <Badge label={t('live.stale')} tone="warning" /> : null;

  return (
    <View style={[styles.row, selected && styles.selected]}>
      <ListRow
        title={name ?? t('live.unnamed')}
        detail={remark ? `${progress} · ${remark}` : progress}
        icon={position ? (selected ? 'locate' : 'locate-outline') : 'person-outline'}
        trailing={status === 'running' ? staleBadge : <RunBadge status={status} />}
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
