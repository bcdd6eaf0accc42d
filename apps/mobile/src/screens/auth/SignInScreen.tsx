import { routes } from '@orienteering/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FormError, FormTextField, Notice } from '../../components/kit';
import { useActionForm } from '../../hooks/useActionForm';
import { useObserved } from '../../hooks/useObserved';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { session } from '../../services/session';
import { space } from '../../theme';
import { AuthPage } from './AuthPage';
import { EMAIL_INPUT, LEADS_TO_NEXT, PASSWORD_INPUT } from './inputHints';
import { InvitationNotice } from './InvitationNotice';
import { LinkRequest, type LinkPurpose } from './LinkRequest';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { user, expired } = useObserved(session);
  const [linkPurpose, setLinkPurpose] = useState<LinkPurpose | null>(null);
  const { form, action, submit } = useActionForm(
    routes.signIn.body,
    { email: user?.email ?? '', password: '' },
    (body) => api.signIn({ body }).then(session.begin),
  );

  return (
    <>
      <AuthPage
        title={t('auth.signIn.title')}
        otherWay={{
          question: t('auth.signIn.newHere'),
          label: t('auth.signUp.title'),
          onPress: () => navigation.navigate('SignUp'),
        }}
      >
        {expired && <Notice tone="warning" message={t('auth.signIn.expired')} />}
        <InvitationNotice />
        <FormTextField
          control={form.control}
          name="email"
          label={t('auth.email')}
          onSubmitEditing={() => form.setFocus('password')}
          {...EMAIL_INPUT}
          {...LEADS_TO_NEXT}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('auth.password')}
          onSubmitEditing={submit}
          {...PASSWORD_INPUT}
        />
        <FormError control={form.control} />
        <Button label={t('auth.signIn.title')} busy={action.isPending} onPress={submit} />
        <Button
          look="plain"
          label={t('auth.signIn.forgot')}
          onPress={() => setLinkPurpose('forgot')}
          style={styles.forgot}
        />
        <Button
          look="secondary"
          icon="sparkles-outline"
          label={t('auth.signIn.byLink')}
          onPress={() => setLinkPurpose('signIn')}
        />
      </AuthPage>
      {linkPurpose && (
        <LinkRequest
          purpose={linkPurpose}
          email={form.getValues('email')}
          onClose={() => setLinkPurpose(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ forgot: { marginVertical: -space.sm } });
