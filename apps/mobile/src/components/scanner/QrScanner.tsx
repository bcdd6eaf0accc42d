import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { systemSettings } from '../../services/systemSettings';
import { radius, space, themedStyles } from '../../theme';
import { Button, EmptyState, IconButton, Notice, Spinner } from '../kit';
import { locateDecoder } from './decoder';

locateDecoder();

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

/** Covers its parent. It reports a code again and again for as long as the code is in view. */
export function QrScanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [permission, ask, recheck] = useCameraPermissions({ request: true });
  const [torch, setTorch] = useState(false);
  const [failed, setFailed] = useState(false);

  // The runner may be coming back from Settings.
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') void recheck();
    });
    return () => watch.remove();
  }, [recheck]);

  if (!permission?.granted) {
    const openSettings = !permission?.canAskAgain && systemSettings?.openForApp;
    return (
      <View style={[StyleSheet.absoluteFill, styles.cover]}>
        {permission ? (
          <EmptyState
            icon="camera-outline"
            title={t('race.scan.deniedTitle')}
            message={t('race.scan.denied')}
          >
            <Button
              label={t(openSettings ? 'prestart.access.openSettings' : 'race.scan.allow')}
              onPress={openSettings || ask}
            />
          </EmptyState>
        ) : (
          <Spinner />
        )}
      </View>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, styles.centre]}>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={torch}
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={() => setFailed(true)}
      />
      <View accessible role="img" aria-label={t('race.scan.aim')} style={styles.sight} />
      <View style={styles.foot}>
        {failed ? (
          <Notice tone="danger" message={t('race.scan.failed')} />
        ) : (
          <IconButton
            floating
            role="switch"
            aria-checked={torch}
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            label={t('race.scan.torch')}
            onPress={() => setTorch(!torch)}
            style={styles.torch}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { backgroundColor: colors.page },
  centre: { alignItems: 'center', justifyContent: 'center' },
  sight: {
    width: 220,
    height: 220,
    borderRadius: radius.sheet,
    borderWidth: 4,
    borderColor: colors.brand,
  },
  foot: { position: 'absolute', left: space.lg, right: space.lg, bottom: space.lg },
  torch: { alignSelf: 'flex-end' },
}));
