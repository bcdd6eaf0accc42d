import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, Card, Page, PageScroll, Row } from '../../components/kit';
import { radius, space } from '../../theme';

interface AuthPageProps {
  title: string;
  /** The way to another screen, under the card. */
  otherWay?: { question?: string; label: string; onPress: () => void };
  children: ReactNode;
}

export function AuthPage({ title, otherWay, children }: AuthPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <PageScroll>
        <View style={[styles.column, { paddingTop: useSafeAreaInsets().top }]}>
          <View style={styles.brand}>
            <Row wrap gap="md" style={styles.name}>
              <Image
                source={require('../../../assets/icon.png')}
                alt=""
                aria-hidden
                style={styles.logo}
              />
              <AppText variant="figure" centred>
                {t('common.appName')}
              </AppText>
            </Row>
            <AppText ink="muted" centred>
              {t('auth.tagline')}
            </AppText>
          </View>
          <Card>
            <AppText variant="title" role="heading" aria-level={1}>
              {title}
            </AppText>
            {children}
          </Card>
          {otherWay && (
            <View style={styles.below}>
              {!!otherWay.question && (
                <AppText ink="muted" centred>
                  {otherWay.question}
                </AppText>
              )}
              <Button look="plain" label={otherWay.label} onPress={otherWay.onPress} />
            </View>
          )}
        </View>
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  brand: { gap: space.xs, marginBottom: space.xs },
  name: { justifyContent: 'center' },
  logo: { width: 40, height: 40, borderRadius: radius.sm },
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
