import { zodResolver } from '@hookform/resolvers/zod';
import { routes, type InputOf } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormError, FormTextField } from '../../components/kit';
import { useAction } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { session } from '../../services/session';
import { showOnForm } from '../../utils/formErrors';
import { AuthPage } from './AuthPage';
import { EMAIL_INPUT, LEADS_TO_NEXT, NAME_INPUT, NEW_PASSWORD_INPUT } from './inputHints';
import { InvitationNotice } from './InvitationNotice';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(routes.signUp.body),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const signUp = useAction(
    (body: InputOf<'signUp'>['body']) => api.signUp({ body }).then(session.begin),
    { onError: (error) => showOnForm(form, error) },
  );
  const submit = form.handleSubmit((body) => signUp.mutate(body));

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
        onSubmitEditing={() => submit()}
        {...NEW_PASSWORD_INPUT}
      />
      <FormError control={form.control} />
      <Button label={t('auth.signUp.title')} busy={signUp.isPending} onPress={submit} />
    </AuthPage>
  );
}
