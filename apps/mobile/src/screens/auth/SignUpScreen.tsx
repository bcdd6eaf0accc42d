import { routes } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormError, FormTextField } from '../../components/kit';
import { useActionForm } from '../../hooks/useActionForm';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { session } from '../../services/session';
import { LegalLinks } from '../account/LegalLinks';
import { AuthPage } from './AuthPage';
import { EMAIL_INPUT, LEADS_TO_NEXT, NAME_INPUT, NEW_PASSWORD_INPUT } from './inputHints';
import { InvitationNotice } from './InvitationNotice';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const { form, action, submit } = useActionForm(
    routes.signUp.body,
    { displayName: '', email: '', password: '' },
    (body) => api.signUp({ body }).then(session.begin),
  );

  return (
    <AuthPage
      title={t('auth.signUp.title')}
      otherWay={{
        question: t('auth.signUp.haveAccount'),
        label: t('auth.signIn.title'),
        onPress: () => navigation.popTo('SignIn'),
      }}
    >
      <InvitationNotice />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('auth.displayNameHint')}
        onSubmitEditing={() => form.setFocus('email')}
        {...NAME_INPUT}
        {...LEADS_TO_NEXT}
      />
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
        hint={t('auth.passwordHint')}
        onSubmitEditing={submit}
        {...NEW_PASSWORD_INPUT}
      />
      <FormError control={form.control} />
      <Button label={t('auth.signUp.title')} busy={action.isPending} onPress={submit} />
      <LegalLinks />
    </AuthPage>
  );
}
