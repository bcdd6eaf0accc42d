import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTileSources } from '../../hooks/useTileSources';
import { MAP_COLORS, TOUCH_TARGET } from '../../theme';
import { MapFurniture } from './MapFurniture';
import { viewBounds, type Size } from './scene/camera';
import { chooseGround } from './scene/ground';
import { MapSurface, SURFACE } from './surface/MapSurface';
import type { Dragging } from './surface/types';
import type { CourseMapViewProps } from './types';
import { useCamera } from './useCamera';
import { useScene, type Drag } from './useScene';

/** With the margin of a fit, this keeps a start in the corner off the scale bar. */
const SCALE_CLEARANCE_PX = 12;

export function CourseMapView(props: CourseMapViewProps): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      role="region"
      aria-label={t('map.label')}
      style={[styles.map, props.style]}
      onLayout={({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        // A screen that another covers has no size in the browser.
        if (width === 0 || height === 0) return;
        if (width !== size?.width || height !== size.height) setSize({ width, height });
      }}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function SizedMap({ size, ...props }: CourseMapViewProps & { size: Size }): ReactElement {
  const { still = false, onMovePoint } = props;
  const insets = { top: 0, right: 0, bottom: 0, left: 0, ...props.insets };
  const hasZoomButtons = SURFACE.hasMouse && !still;
  const sources = useTileSources(props.map);
  const { camera, surface, onSettle, stopFitting, zoomBy } = useCamera(
    props,
    sources,
    size,
    insets,
    { right: hasZoomButtons ? TOUCH_TARGET : 0, bottom: still ? 0 : SCALE_CLEARANCE_PX },
  );
  const ground = chooseGround(sources, {
    hasPlatformMap: SURFACE.hasPlatformMap,
    isOnline: useIsOnline(),
    view: viewBounds(camera, size),
    zoom: camera.zoom,
  });
  const [drag, setDrag] = useState<Drag | null>(null);
  const { scene, frame } = useScene(props, { camera, size, hasGrid: ground.grid, drag });

  const dragging: Dragging = {
    onDrag: (point, to) => setDrag({ point, to }),
    onDrop(point, to) {
      stopFitting();
      setDrag(null);
      if (to) onMovePoint?.(point, to);
    },
  };

  return (
    <>
      <MapSurface
        ref={surface}
        {...{ camera, size, frame, ground, scene, still, onSettle }}
        dragging={onMovePoint ? dragging : null}
        onGesture={(gesture) => {
          stopFitting();
          if (gesture === 'pan') props.onPan?.();
        }}
        onPressMap={(at) => {
          stopFitting();
          props.onPressMap?.(at);
        }}
        onPressTarget={(target) => {
          stopFitting();
          if ('point' in target) props.onPressPoint?.(target.point);
          else props.onPressRunner?.(target.runnerId);
        }}
      />
      <MapFurniture
        {...{ camera, ground, insets }}
        hasScale={!still}
        onZoom={hasZoomButtons ? zoomBy : undefined}
      >
        {props.buttons}
      </MapFurniture>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLORS.paper },
});
