import { summariseLayout } from '@orienteering/core';
import type { CourseMap, LatLng, WorkingCourse } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsUploadingMap } from '../../components/courseFields/useMapUpload';
import { Badge, Button, IconButton, Row } from '../../components/kit';
import { useServerInfo } from '../../hooks/useAccount';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { describeCourse } from '../courses/describeCourse';
import { PlaceSearch } from './PlaceSearch';

interface MapOverlayProps {
  course: WorkingCourse;
  map: CourseMap | undefined;
  /** Leaves only the badges. */
  compact: boolean;
  /** Null on a course that cannot be changed. */
  onChooseMap: (() => void) | null;
  onFound: (at: LatLng) => void;
}

/** What floats over the top of the editor's map: search, the course in a line, and the map's news. */
export function MapOverlay(props: MapOverlayProps): ReactElement {
  const { course, map, compact, onChooseMap, onFound } = props;
  const { type, start, finish, controls } = course;
  const { t } = useTranslation();
  const styles = useStyles();
  const isUploading = useIsUploadingMap();
  const offersMap = !useServerInfo()?.baseLayer && !course.mapId;
  return (
    <View style={styles.top}>
      {!compact && (
        <Row style={styles.facts}>
          <PlaceSearch onFound={onFound} />
          {onChooseMap && !offersMap && (
            <IconButton
              floating
              icon="layers-outline"
              label={t('editor.map.choose')}
              onPress={onChooseMap}
            />
          )}
        </Row>
      )}
      <Row style={styles.facts}>
        <View style={styles.badges}>
          {start && finish && controls.length > 0 && (
            <Badge
              label={describeCourse({ type, ...summariseLayout({ start, finish, controls }) })}
            />
          )}
          {isUploading && <Badge tone="info" label={t('editor.map.uploading')} />}
          {map?.status === 'processing' && (
            <Badge
              tone="info"
              label={t('editor.map.preparing', { percent: Math.round(map.progress * 100) })}
            />
          )}
          {map?.status === 'failed' && <Badge tone="danger" label={t('editor.map.failed')} />}
        </View>
        {onChooseMap && offersMap && !compact && (
          <Button
            look="secondary"
            icon="layers-outline"
            label={t('editor.map.add')}
            style={styles.offer}
            onPress={onChooseMap}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  top: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  facts: { alignItems: 'flex-start', justifyContent: 'space-between', pointerEvents: 'box-none' },
  badges: { flex: 1, alignItems: 'flex-start', gap: space.xs, pointerEvents: 'none' },
  offer: {
    minHeight: TOUCH_TARGET,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: colors.shadow,
  },
}));
