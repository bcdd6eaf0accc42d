import type { CourseMap, EditTarget, LatLng, WorkingCourse } from '@orienteering/core';
import { useMemo, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, showToast } from '../../components/kit';
import {
  CourseMapView,
  FitButton,
  type CourseMapHandle,
  type CoursePoint,
} from '../../components/map';
import { gps } from '../../services/location';
import { PALETTES } from '../../theme';
import { MapOverlay } from './MapOverlay';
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
  const [position, setPosition] = useState<Awaited<ReturnType<typeof gps.locate>>>();
  const [locating, setLocating] = useState(false);
  const { type, start, finish, controls, punchRadiusM } = course;
  const drawn = useMemo(
    () => ({ type, start, finish, controls, punchRadiusM: punchRadiusM ?? 0 }),
    [type, start, finish, controls, punchRadiusM],
  );

  const insets = compact ? UNDER_SUMMARY : UNDER_SEARCH;

  async function goToPosition(): Promise<void> {
    setLocating(true);
    const found = await gps.locate().catch(() => undefined);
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
            {start && <FitButton onPress={() => handle.current?.fit()} />}
            {placing && !compact && (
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
      <MapOverlay
        {...{ course, map, compact }}
        onChooseMap={placing && onChooseMap}
        onFound={(at) => handle.current?.centreOn(at)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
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
});
