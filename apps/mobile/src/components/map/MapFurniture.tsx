import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerInfo } from '../../hooks/useAccount';
import { MAP_COLORS, space } from '../../theme';
import { AppText, IconButton } from '../kit';
import { scaleAt, type Camera } from './scene/camera';
import type { Ground } from './scene/ground';
import type { MapInsets } from './types';

interface MapFurnitureProps {
  camera: Camera;
  ground: Ground;
  insets: MapInsets;
  hasScale: boolean;
  onZoom?: (levels: number) => void;
  children: ReactNode;
}

/** Apple's and Google's marks sit in the bottom left corner, and must stay visible. */
const PLATFORM_MARK_PX = 28;

/** The scale bar, the base layer's credit and the floating buttons. */
export function MapFurniture(props: MapFurnitureProps): ReactElement {
  const { camera, ground, insets, hasScale, onZoom, children } = props;
  const { t } = useTranslation();
  const attribution = useServerInfo()?.baseLayer?.attribution;
  const { metres, px } = scaleAt(camera);
  const length =
    metres < 1000
      ? t('common.metres', { value: metres })
      : t('common.kilometres', { value: metres / 1000 });
  const lift = ground.platformMap ? Math.max(0, PLATFORM_MARK_PX - insets.bottom) : 0;

  return (
    <View style={[styles.frame, insets]}>
      <View style={[styles.notes, { marginBottom: lift }]}>
        {hasScale && (
          <View role="img" aria-label={t('map.scale', { length })} style={styles.plate}>
            <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.ink}>
              {length}
            </AppText>
            <View style={[styles.bar, { width: px }]} />
          </View>
        )}
        {!!attribution && (
          <AppText variant="caption" maxFontSizeMultiplier={1} style={[styles.plate, styles.ink]}>
            {attribution}
          </AppText>
        )}
      </View>
      <View style={styles.buttons}>
        {onZoom && (
          <>
            <IconButton floating icon="add" label={t('map.zoomIn')} onPress={() => onZoom(1)} />
            <IconButton
              floating
              icon="remove"
              label={t('map.zoomOut')}
              onPress={() => onZoom(-1)}
            />
          </>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  notes: { flex: 1, alignItems: 'flex-start', gap: 2, pointerEvents: 'none' },
  plate: { paddingHorizontal: space.xs, borderRadius: space.xs, backgroundColor: MAP_COLORS.plate },
  ink: { color: MAP_COLORS.ink },
  bar: {
    height: 6,
    marginTop: -2,
    marginBottom: space.xs,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: MAP_COLORS.ink,
  },
  buttons: { alignItems: 'flex-end', gap: space.sm, margin: space.xs, pointerEvents: 'box-none' },
});
