import { routes } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, FormError, FormTextField, Notice, Sheet } from '../../components/kit';
import { useServerInfo } from '../../hooks/useAccount';
import { useActionForm } from '../../hooks/useActionForm';
import { api } from '../../services/api';
import { EMAIL_INPUT } from './inputHints';

export type LinkPurpose = 'signIn' | 'forgot';

interface LinkRequestProps {
  purpose: LinkPurpose;
  email: string;
  onClose: () => void;
}

export function LinkRequest({ purpose, email, onClose }: LinkRequestProps): ReactElement {
  const { t } = useTranslation();
  const info = useServerInfo();
  const { form, action, submit } = useActionForm(routes.sendMagicLink.body, { email }, (body) =>
    api.sendMagicLink({ body }),
  );
  const delivery = info?.demo ? 'printed' : 'sent';

  return (
    <Sheet title={t(`auth.link.${purpose}.title`)} onClose={onClose}>
      {info?.magicLinks === false ? (
        <Notice tone="warning" message={t('auth.link.notConfigured')} />
      ) : action.isSuccess ? (
        <>
          <Notice
            tone="brand"
            title={t(`auth.link.${delivery}.title`)}
            message={t(`auth.link.${delivery}.message`, { email: action.variables.email })}
          />
          <Button look="secondary" label={t('auth.link.sendAgain')} onPress={action.reset} />
        </>
      ) : (
        <>
          <AppText ink="muted">{t(`auth.link.${purpose}.explain`)}</AppText>
          <FormTextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            enterKeyHint="send"
            onSubmitEditing={submit}
            {...EMAIL_INPUT}
          />
          <FormError control={form.control} />
          <Button label={t('auth.link.send')} busy={action.isPending} onPress={submit} />
        </>
      )}
    </Sheet>
  );
}
