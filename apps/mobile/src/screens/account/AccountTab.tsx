import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, IconButton, Page, PageScroll, Row } from '../../components/kit';
import { StravaSetting } from '../../components/StravaSetting';
import { useAccount } from '../../hooks/useAccount';
import { radius, space, themedStyles, useHasLargeText } from '../../theme';
import { LeavingCard } from './LeavingCard';
import { LegalLinks } from './LegalLinks';
import { PlanState } from './PlanState';
import { RenameForm } from './RenameForm';

export function AccountTab(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName, email } = useAccount();
  const [isRenaming, setIsRenaming] = useState(false);
  const showsAvatar = !useHasLargeText();
  return (
    <Page title={t('common.tabs.Profile')}>
      <PageScroll>
        <Card>
          {isRenaming ? (
            <RenameForm displayName={displayName} onClose={() => setIsRenaming(false)} />
          ) : (
            <Row gap="md">
              {showsAvatar && (
                <View aria-hidden style={styles.avatar}>
                  <AppText variant="figure" ink="brand">
                    {[...displayName][0]?.toUpperCase()}
                  </AppText>
                </View>
              )}
              <View style={styles.identity}>
                <AppText variant="heading">{displayName}</AppText>
                <AppText variant="caption" ink="muted">
                  {email}
                </AppText>
              </View>
              <IconButton
                icon="create-outline"
                ink="muted"
                label={t('profile.rename')}
                onPress={() => setIsRenaming(true)}
              />
            </Row>
          )}
        </Card>
        <PlanState />
        <StravaSetting />
        <LeavingCard />
        <LegalLinks />
        <View style={styles.credits}>
          <AppText variant="caption" ink="muted" centred>
            {t('profile.credits.places')}
          </AppText>
          <AppText variant="caption" ink="muted" centred>
            {t('profile.credits.type')}
          </AppText>
        </View>
      </PageScroll>
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
  identity: { flex: 1 },
  credits: { gap: space.xs, padding: space.sm },
}));
