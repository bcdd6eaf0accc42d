import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText, Button, Card, Row, showToast } from '../../components/kit';
import { copyText } from '../../services/sharing';
import { radius, space, themedStyles } from '../../theme';

const QR_SIZE = 240;

export function InviteCard({ code, link }: { code: string; link: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [showsQr, setShowsQr] = useState(false);
  const copy = (text: string, done: string) => copyText(text).then(() => showToast(done));
  return (
    <Card>
      <View style={styles.plate}>
        <AppText variant="caption" ink="brand">
          {t('manage.invite.code')}
        </AppText>
        <AppText variant="hero" selectable style={styles.code}>
          {code}
        </AppText>
        <AppText variant="caption" ink="muted" selectable centred>
          {link}
        </AppText>
      </View>
      <Row>
        <Button
          grow={1}
          look="secondary"
          label={t('manage.invite.copyCode')}
          onPress={() => copy(code, t('manage.invite.codeCopied'))}
          style={styles.action}
        />
        <Button
          grow={1}
          look="secondary"
          label={t('manage.invite.copyLink')}
          onPress={() => copy(link, t('manage.invite.linkCopied'))}
          style={styles.action}
        />
        <Button
          grow={1}
          look={showsQr ? 'outline' : 'secondary'}
          label={t('manage.invite.showQr')}
          aria-expanded={showsQr}
          onPress={() => setShowsQr(!showsQr)}
          style={styles.action}
        />
      </Row>
      {showsQr && (
        <>
          <View accessible role="img" aria-label={t('manage.invite.qrLabel')} style={styles.qr}>
            <QRCode value={link} size={QR_SIZE} quietZone={space.huge} />
          </View>
          <AppText variant="caption" ink="muted" centred>
            {t('manage.invite.qrHint')}
          </AppText>
        </>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.brandTint,
  },
  code: { letterSpacing: 3 },
  action: { alignSelf: 'stretch', paddingHorizontal: space.xs },
  qr: { alignSelf: 'center', borderRadius: radius.md, overflow: 'hidden' },
}));
