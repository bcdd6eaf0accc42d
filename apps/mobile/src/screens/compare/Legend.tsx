import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Row } from '../../components/kit';
import { i18n } from '../../i18n';
import { MAP_COLORS, radius, TOUCH_TARGET } from '../../theme';
import { formatLength } from '../../utils/format';
import { describeResult } from '../results/describeResult';
import type { Compared } from './useComparison';

function describeTrack({ result, track, retry }: Compared): string {
  if (!track) return i18n.t(retry ? 'compare.track.failed' : 'compare.track.loading');
  if (track.points.length > 0) return formatLength(track.lengthM);
  if (result.status === 'running') return i18n.t('compare.track.running');
  return i18n.t(result.provisional ? 'compare.track.uploading' : 'compare.track.none');
}

export function Swatch({ color }: { color: string }): ReactElement {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

export function LegendRow({
  runner,
  onRemove,
}: {
  runner: Compared;
  onRemove?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { result, color, retry } = runner;
  return (
    <Row gap="md" role="listitem" style={styles.row}>
      <Swatch color={color} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {result.displayName}
        </AppText>
        <AppText variant="caption" ink={retry ? 'danger' : 'muted'} tabular>
          {describeResult(result)} · {describeTrack(runner)}
        </AppText>
      </View>
      {retry && <IconButton icon="refresh" label={t('common.retry')} onPress={retry} />}
      {onRemove && (
        <IconButton
          icon="close"
          ink="muted"
          label={t('compare.remove', { name: result.displayName })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET },
  text: { flex: 1 },
  // The edge keeps the darkest colour visible in dark mode.
  swatch: {
    width: 22,
    height: 9,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: MAP_COLORS.casing,
  },
});
