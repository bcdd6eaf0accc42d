import { routes } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, FormError, FormTextField, showToast } from '../../components/kit';
import { useActionForm } from '../../hooks/useActionForm';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { AuthPage } from './AuthPage';
import { NEW_PASSWORD_INPUT } from './inputHints';

export function NewPasswordScreen({ navigation }: ScreenProps<'NewPassword'>): ReactElement {
  const { t } = useTranslation();
  const { form, action, submit } = useActionForm(
    routes.setPassword.body,
    { password: '' },
    (body) => api.setPassword({ body }),
    () => {
      showToast(t('auth.newPassword.saved'));
      navigation.goBack();
    },
  );

  return (
    <AuthPage title={t('auth.newPassword.title')}>
      <AppText ink="muted">{t('auth.newPassword.explain')}</AppText>
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.newPassword.label')}
        hint={t('auth.passwordHint')}
        onSubmitEditing={submit}
        {...NEW_PASSWORD_INPUT}
      />
      <FormError control={form.control} />
      <Button label={t('auth.newPassword.save')} busy={action.isPending} onPress={submit} />
      <Button look="secondary" label={t('auth.newPassword.skip')} onPress={navigation.goBack} />
    </AuthPage>
  );
}
