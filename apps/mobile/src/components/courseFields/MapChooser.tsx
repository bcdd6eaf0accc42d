import type { CourseMap, LatLng } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerInfo } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useApi';
import { api } from '../../services/api';
import { space } from '../../theme';
import { describeError, formatDay } from '../../utils/format';
import {
  askToConfirm,
  AppText,
  Button,
  IconButton,
  ListRow,
  Notice,
  ProgressBar,
  Row,
} from '../kit';
import { useMapUpload } from './useMapUpload';
import { covers, useOwnMaps } from './useOwnMaps';

interface MapChooserProps {
  mapId: string | null;
  /** Where the course is, if anywhere yet. */
  start: LatLng | null;
  onChange: (mapId: string | null) => void;
}

/** The owner's maps to choose from, and the upload of another. */
export function MapChooser({ mapId, start, onChange }: MapChooserProps): ReactElement {
  const { t } = useTranslation();
  const query = useOwnMaps();
  const maps = query.data?.maps ?? [];
  const { begin, sending, error } = useMapUpload(onChange);
  const isDemo = !!useServerInfo()?.demo;
  const addPracticeMap = useAction(async () => onChange((await api.addDemoMap()).id));
  const remove = useAction(async ({ id }: CourseMap) => {
    await api.deleteMap({ params: { id } });
    if (id === mapId) onChange(null);
  });

  async function confirmRemoval(map: CourseMap): Promise<void> {
    const agreed =
      map.status === 'failed' ||
      (await askToConfirm({
        title: t('courses.deleteQuestion', { name: map.name }),
        message: t('editor.map.deleteEffect'),
        confirmLabel: t('common.delete'),
        destructive: true,
      }));
    if (agreed) remove.mutate(map);
  }

  const choice = (id: string | null, title: string, detail?: string): ReactElement => (
    <View style={styles.choice}>
      <ListRow
        role="radio"
        aria-checked={id === mapId}
        icon={id === mapId ? 'radio-button-on' : 'radio-button-off'}
        trailing={null}
        {...{ title, detail }}
        onPress={() => onChange(id)}
      />
    </View>
  );
  const failure = error ?? query.error;

  return (
    <View style={styles.chooser}>
      {maps.length > 0 && (
        <View role="radiogroup" aria-label={t('editor.map.title')} style={styles.maps}>
          <Row>{choice(null, t('editor.map.none'))}</Row>
          {maps.map((map) => (
            <View key={map.id} style={styles.maps}>
              <Row>
                {choice(
                  map.id,
                  map.name,
                  t(`editor.map.${map.status}`, { day: formatDay(map.createdAt) }),
                )}
                <IconButton
                  icon="trash-outline"
                  ink="muted"
                  label={t('editor.map.delete', { name: map.name })}
                  onPress={() => confirmRemoval(map)}
                />
              </Row>
              {map.status === 'processing' && (
                <ProgressBar label={t('editor.map.processing')} share={map.progress} />
              )}
              {map.id === mapId && map.tiles && start && !covers(map, start) && (
                <Notice tone="warning" message={t('editor.map.elsewhere')} />
              )}
              {!!map.failure && <Notice tone="danger" message={map.failure} />}
            </View>
          ))}
        </View>
      )}
      {failure && <Notice tone="danger" message={describeError(failure)} />}
      <Button
        look="outline"
        icon="cloud-upload-outline"
        label={t('editor.map.upload')}
        busy={!!sending}
        onPress={begin}
      />
      <AppText variant="caption" ink="muted" aria-live="polite">
        {sending
          ? t('editor.map.sending', {
              name: sending.name,
              megabytes: Math.ceil(sending.bytes.length / 2 ** 20),
            })
          : t('editor.map.advice')}
      </AppText>
      {isDemo && !start && maps.length === 0 && (
        <Button
          look="secondary"
          icon="leaf-outline"
          label={t('editor.map.practice')}
          busy={addPracticeMap.isPending}
          onPress={addPracticeMap.mutate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: space.sm },
  maps: { gap: space.xs },
  choice: { flex: 1 },
});
