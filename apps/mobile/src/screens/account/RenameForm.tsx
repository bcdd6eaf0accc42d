import { routes } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormError, FormTextField, Row, showToast } from '../../components/kit';
import { useActionForm } from '../../hooks/useActionForm';
import { api } from '../../services/api';
import { session } from '../../services/session';
import { NAME_INPUT } from '../auth/inputHints';

interface RenameFormProps {
  displayName: string;
  onClose: () => void;
}

export function RenameForm({ displayName, onClose }: RenameFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, action, submit } = useActionForm(
    routes.renameMe.body,
    { displayName },
    (body) => api.renameMe({ body }),
    (user) => {
      session.updateUser(user);
      showToast(t('profile.renamed'));
      onClose();
    },
  );
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        autoFocus
        onSubmitEditing={submit}
        {...NAME_INPUT}
      />
      <FormError control={form.control} />
      <Row>
        <Button grow={1} look="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button grow={2} label={t('common.save')} busy={action.isPending} onPress={submit} />
      </Row>
    </>
  );
}
