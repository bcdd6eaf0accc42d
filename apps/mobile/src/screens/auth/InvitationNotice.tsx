import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/kit';
import { OpenInAppButton } from '../../components/OpenInAppButton';
import { invitation } from '../../services/invitation';

export function InvitationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const code = useIsFocused() && invitation.code();
  if (!code) return null;
  return (
    <>
      <Notice icon="flag-outline" message={t('auth.invited', { code })} />
      <OpenInAppButton path={`join/${code}`} />
    </>
  );
}
