import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Page, QueryState, usableData } from '../../components/kit';
import { useIsPremium } from '../../hooks/useAccount';
import { useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/routes';
import { LiveField } from './LiveField';
import { LiveRefusal } from './LiveRefusal';

export function LiveMapScreen({ route }: ScreenProps<'LiveMap'>): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const query = useApiQuery('getEvent', { params: { id: route.params.eventId } });
  const event = usableData(query);

  function content(): ReactElement {
    if (!event) return <QueryState query={query} />;
    return isPremium ? <LiveField event={event} /> : <LiveRefusal reason="premium_required" />;
  }
  return (
    <Page title={t('live.title')}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        {content()}
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
