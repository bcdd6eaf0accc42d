import { zodResolver } from '@hookform/resolvers/zod';
import { routes, type InputOf } from '@orienteering/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, FormError, FormTextField, Notice, Row } from '../../components/kit';
import { useAction } from '../../hooks/useApi';
import { useObserved } from '../../hooks/useObserved';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { session } from '../../services/session';
import { space, themedStyles } from '../../theme';
import { showOnForm } from '../../utils/formErrors';
import { AuthPage } from './AuthPage';
import { EMAIL_INPUT, LEADS_TO_NEXT, PASSWORD_INPUT } from './inputHints';
import { InvitationNotice } from './InvitationNotice';
import { LinkRequest, type LinkPurpose } from './LinkRequest';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, expired } = useObserved(session);
  const [linkPurpose, setLinkPurpose] = useState<LinkPurpose | null>(null);
  const form = useForm({
    resolver: zodResolver(routes.signIn.body),
    defaultValues: { email: user?.email ?? '', password: '' },
  });
  const signIn = useAction(
    (body: InputOf<'signIn'>['body']) => api.signIn({ body }).then(session.begin),
    { onError: (error) => showOnForm(form, error) },
  );
  const submit = form.handleSubmit((body) => signIn.mutate(body));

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
          onSubmitEditing={() => submit()}
          {...PASSWORD_INPUT}
        />
        <FormError control={form.control} />
        <Button label={t('auth.signIn.title')} busy={signIn.isPending} onPress={submit} />
        <Button
          look="plain"
          label={t('auth.signIn.forgot')}
          onPress={() => setLinkPurpose('forgot')}
          style={styles.forgot}
        />
        <Row gap="md">
          <View style={styles.rule} />
          <AppText variant="caption" ink="muted">
            {t('auth.or')}
          </AppText>
          <View style={styles.rule} />
        </Row>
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

const useStyles = themedStyles((colors) => ({
  forgot: { marginVertical: -space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
}));
