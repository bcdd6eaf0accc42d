import { summariseLayout } from '@orienteering/core';
import type { CourseMap, EditTarget, LatLng, WorkingCourse } from '@orienteering/core';
import { useMemo, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, IconButton, Row, showToast } from '../../components/kit';
import { CourseMapView, type CourseMapHandle, type CoursePoint } from '../../components/map';
import { useServerInfo } from '../../hooks/useAccount';
import { currentPosition } from '../../services/location';
import { PALETTES, radius, space, themedStyles } from '../../theme';
import { describeCourse } from '../courses/describeCourse';
import { PlaceSearch } from './PlaceSearch';
import type { Placing, PlacingMode } from './usePlacing';

interface EditorMapProps {
  course: WorkingCourse;
  map: CourseMap | undefined;
  openAt: readonly LatLng[] | undefined;
  mode: PlacingMode;
  /** Null on a course that cannot be changed. */
  placing: Placing | null;
  handle: RefObject<CourseMapHandle | null>;
  onChooseMap: () => void;
  /** The list takes half of a phone's screen, so what floats over the map steps aside. */
  compact: boolean;
}

// The map names a control by its `seq`, and the editor by its index.
const toTarget = (point: CoursePoint): EditTarget =>
  typeof point === 'number' ? point - 1 : point;
const toPoint = (target: EditTarget): CoursePoint =>
  typeof target === 'number' ? target + 1 : target;

const UNDER_SEARCH = { top: 88 };
const UNDER_SUMMARY = { top: 24 };

export function EditorMap(props: EditorMapProps): ReactElement {
  const { course, map, openAt, mode, placing, handle, onChooseMap, compact } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const info = useServerInfo();
  const [position, setPosition] = useState<Awaited<ReturnType<typeof currentPosition>>>();
  const [locating, setLocating] = useState(false);
  const { type, start, finish, controls, punchRadiusM } = course;
  const drawn = useMemo(
    () => ({ type, start, finish, controls, punchRadiusM: punchRadiusM ?? 0 }),
    [type, start, finish, controls, punchRadiusM],
  );

  const insets = compact ? UNDER_SUMMARY : UNDER_SEARCH;
  const offersMap = !course.mapId && !info?.baseLayer;

  async function goToPosition(): Promise<void> {
    setLocating(true);
    const found = await currentPosition().catch(() => undefined);
    setLocating(false);
    setPosition(found);
    if (found) handle.current?.centreOn(found);
    else showToast(t('editor.noPosition'), 'warning');
  }

  return (
    <View style={styles.fill}>
      <CourseMapView
        ref={handle}
        course={drawn}
        {...{ map, openAt, position }}
        insets={insets}
        showPunchCircles
        selected={mode.kind === 'add' ? null : toPoint(mode.target)}
        {...(placing && {
          onPressMap: (at) => placing.place(mode, at),
          onPressPoint: (point) => placing.setMode({ kind: 'selected', target: toTarget(point) }),
          onMovePoint: (point, to) => placing.move(toTarget(point), to),
        })}
        buttons={
          <>
            {start && (
              <IconButton
                floating
                icon="scan-outline"
                label={t('editor.showAll')}
                onPress={() => handle.current?.fit()}
              />
            )}
            {!compact && (
              <IconButton
                floating
                icon="locate"
                label={t('editor.myPosition')}
                disabled={locating}
                onPress={goToPosition}
              />
            )}
          </>
        }
      />
      {placing && (
        <View style={[styles.sight, insets]}>
          <View style={[styles.hair, styles.across]} />
          <View style={[styles.hair, styles.upright]} />
        </View>
      )}
      <View style={styles.top}>
        {!compact && (
          <Row style={styles.facts}>
            <PlaceSearch onFound={(at) => handle.current?.centreOn(at)} />
            {placing && !offersMap && (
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
            {map?.status === 'processing' && (
              <Badge
                tone="info"
                label={t('editor.map.preparing', { percent: Math.round(map.progress * 100) })}
              />
            )}
            {map?.status === 'failed' && <Badge tone="danger" label={t('editor.map.failed')} />}
          </View>
          {placing && offersMap && !compact && (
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
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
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
    minHeight: 44,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: colors.shadow,
  },
  sight: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // The map is light in dark mode too.
  hair: { position: 'absolute', backgroundColor: PALETTES.light.text },
  across: { width: 18, height: 1.5 },
  upright: { width: 1.5, height: 18 },
}));
