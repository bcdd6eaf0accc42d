import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import { useIsCovered } from '../../../navigation/useIsCovered';
import type { Camera } from '../scene/camera';
import { inOrderOfArrival } from './phone/arrivalOrder';
import { cameraOf, fromCoordinate, regionOf, toCoordinate } from './phone/coordinates';
import { NativeShape, nativeKey } from './phone/NativeShape';
import { TileLayers } from './phone/TileLayers';
import { useStableActions } from './phone/useStableActions';
import type { SurfaceProps } from './types';

export const SURFACE = { hasPlatformMap: true, hasMouse: false };

const GLIDE_MS = 300;

export function MapSurface({ ref, ...props }: SurfaceProps): ReactElement | null {
  const { camera, size, ground, scene, still } = props;
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf(camera, size));
  const [arrange] = useState(() => inOrderOfArrival(nativeKey));
  const actions = useStableActions(props);

  // The map drops commands until it is ready, so the last one waits.
  const waitingMove = useRef<(() => void) | 'ready' | null>(null);
  const move = (command: () => void): void => {
    if (waitingMove.current === 'ready') command();
    else waitingMove.current = command;
  };
  const moveTo = (target: Camera, animated: boolean): void =>
    move(() => map.current?.animateToRegion(regionOf(target, size), animated ? GLIDE_MS : 0));
  useImperativeHandle(ref, () => ({
    moveTo,
    panTo: (centre) =>
      move(() =>
        map.current?.animateCamera({ center: toCoordinate(centre) }, { duration: GLIDE_MS }),
      ),
  }));

  // Under another screen, Android's map loses track of its shapes: one that is removed meanwhile
  // comes back for good. So the map is made anew, at the same place, when its screen returns.
  const isPutAway = useIsCovered() && Platform.OS === 'android';
  const keepPlace = useEffectEvent(() => {
    if (waitingMove.current !== 'ready') return;
    waitingMove.current = null;
    moveTo(camera, false);
  });
  useEffect(() => void (isPutAway && keepPlace()), [isPutAway]);
  if (isPutAway) return null;

  const shapes = arrange([
    ...scene.grid,
    ...scene.course,
    ...scene.tracks,
    ...scene.numbers,
    ...scene.handles,
    ...scene.moving,
  ]);

  return (
    <MapView
      ref={map}
      style={[StyleSheet.absoluteFill, still && styles.untouchable]}
      initialRegion={initialRegion}
      // iOS has no such type, and hides its map through the bottom tile layer instead.
      mapType={ground.platformMap ? 'standard' : 'none'}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsPointsOfInterests={false}
      scrollEnabled={!still}
      zoomEnabled={!still}
      onMapReady={() => {
        const waiting = waitingMove.current;
        waitingMove.current = 'ready';
        if (typeof waiting === 'function') waiting();
      }}
      onPanDrag={() => props.onGesture('pan')}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (isGesture) props.onGesture('zoom');
        // Before its first layout, the map reports an empty region.
        if (region.longitudeDelta !== 0) props.onSettle(cameraOf(region, size));
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action === 'marker-press') return;
        props.onPressMap(fromCoordinate(nativeEvent.coordinate));
      }}
    >
      <TileLayers {...{ ground, camera, size }} />
      {shapes.map((shape) => (
        <NativeShape key={nativeKey(shape)} {...{ shape, actions }} draggable={!!props.dragging} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
