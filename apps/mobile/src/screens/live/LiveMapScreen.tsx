import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Page } from '../../components/kit';
import { useIsPremium } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { WithEvent } from '../events/WithEvent';
import { LiveField } from './LiveField';
import { LiveRefusal } from './LiveRefusal';

export function LiveMapScreen({ route }: ScreenProps<'LiveMap'>): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <WithEvent id={route.params.eventId} title={t('live.title')}>
      {(event) => (
        <Page title={event.name}>
          <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
            {isPremium ? <LiveField event={event} /> : <LiveRefusal reason="premium_required" />}
          </KeyboardAvoidingView>
        </Page>
      )}
    </WithEvent>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
