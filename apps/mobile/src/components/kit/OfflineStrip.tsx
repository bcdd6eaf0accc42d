import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { space, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function OfflineStrip(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  return useIsOnline() ? null : (
    <Row role="status" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={14} ink="onFill" />
      <AppText variant="caption" ink="onFill">
        {t('common.offline')}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { justifyContent: 'center', padding: space.xs, backgroundColor: colors.danger },
}));
