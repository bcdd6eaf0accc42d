import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { captureRef } from 'react-native-view-shot';
import { AppText, Button, Card } from '../../components/kit';
import { useAction } from '../../hooks/useApi';
import { shareFile } from '../../services/sharing';
import { PALETTES, radius, space } from '../../theme';
import type { ControlCode } from './controlCodes';

interface ControlCodeCardProps {
  courseName: string;
  control: ControlCode;
  caption: string;
}

// What is shared gets printed, so it is dark on white in dark mode too.
const PAPER = PALETTES.light;

export function ControlCodeCard({
  courseName,
  control,
  caption,
}: ControlCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const { code, text } = control;
  const paper = useRef<View>(null);
  const share = useAction(async () =>
    shareFile({
      name: `${code} ${courseName}`,
      extension: 'png',
      mimeType: 'image/png',
      encoding: 'base64',
      content: await captureRef(paper, { format: 'png', result: 'base64' }),
    }),
  );

  return (
    <Card style={styles.card}>
      <View
        ref={paper}
        collapsable={false}
        accessible
        role="img"
        aria-label={t('qrSheet.picture', { code, caption })}
        style={styles.paper}
      >
        <AppText variant="figure" style={styles.ink}>
          {code}
        </AppText>
        <QRCode value={text} size={240} quietZone={24} />
        <AppText variant="label" centred style={styles.ink}>
          {courseName}
        </AppText>
        <AppText variant="caption" centred style={styles.ink}>
          {caption}
        </AppText>
      </View>
      <Button
        look="secondary"
        icon="share-outline"
        label={t('qrSheet.share', { code })}
        busy={share.isPending}
        onPress={share.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, width: '100%', padding: space.md },
  paper: {
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: PAPER.surface,
  },
  ink: { color: PAPER.text },
});
