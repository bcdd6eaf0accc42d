import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormError, FormTextField, Row, showToast } from '../../components/kit';
import { useAction } from '../../hooks/useApi';
import { api } from '../../services/api';
import { session } from '../../services/session';
import { showOnForm } from '../../utils/formErrors';
import { NAME_INPUT } from '../auth/inputHints';

interface RenameFormProps {
  displayName: string;
  onClose: () => void;
}

export function RenameForm({ displayName, onClose }: RenameFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(routes.renameMe.body),
    defaultValues: { displayName },
  });
  const rename = useAction(api.renameMe, {
    onError: (error) => showOnForm(form, error),
    onSuccess(user) {
      session.updateUser(user);
      showToast(t('profile.renamed'));
      onClose();
    },
  });
  const submit = form.handleSubmit((body) => rename.mutate({ body }));
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        autoFocus
        onSubmitEditing={() => submit()}
        {...NAME_INPUT}
      />
      <FormError control={form.control} />
      <Row>
        <Button grow={1} look="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button grow={2} label={t('common.save')} busy={rename.isPending} onPress={submit} />
      </Row>
    </>
  );
}
