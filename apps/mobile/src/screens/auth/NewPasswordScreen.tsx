import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Button, FormError, FormTextField, showToast } from '../../components/kit';
import { useAction } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { showOnForm } from '../../utils/formErrors';
import { AuthPage } from './AuthPage';
import { NEW_PASSWORD_INPUT } from './inputHints';

export function NewPasswordScreen({ navigation }: ScreenProps<'NewPassword'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(routes.setPassword.body),
    defaultValues: { password: '' },
  });
  const save = useAction(api.setPassword, {
    onError: (error) => showOnForm(form, error),
    onSuccess() {
      showToast(t('auth.newPassword.saved'));
      navigation.goBack();
    },
  });
  const submit = form.handleSubmit((body) => save.mutate({ body }));

  return (
    <AuthPage title={t('auth.newPassword.title')}>
      <AppText ink="muted">{t('auth.newPassword.explain')}</AppText>
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.newPassword.label')}
        hint={t('auth.passwordHint')}
        onSubmitEditing={() => submit()}
        {...NEW_PASSWORD_INPUT}
      />
      <FormError control={form.control} />
      <Button label={t('auth.newPassword.save')} busy={save.isPending} onPress={submit} />
      <Button look="secondary" label={t('auth.newPassword.skip')} onPress={navigation.goBack} />
    </AuthPage>
  );
}
