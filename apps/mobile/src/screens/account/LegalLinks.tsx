import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Button, Row } from '../../components/kit';

/** The stores require both links wherever a subscription is sold. */
export function LegalLinks(): ReactElement | null {
  const { t } = useTranslation();
  const links = [
    { label: t('profile.legal.terms'), url: process.env.EXPO_PUBLIC_TERMS_URL },
    { label: t('profile.legal.privacy'), url: process.env.EXPO_PUBLIC_PRIVACY_URL },
  ].filter(({ url }) => url);
  if (links.length === 0) return null;
  return (
    <Row wrap style={styles.links}>
      {links.map(({ label, url }) => (
        <Button
          key={label}
          role="link"
          look="plain"
          label={label}
          onPress={() => Linking.openURL(url!)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
