import type { RaceEvent } from '@orienteering/core';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/kit';
import { SERVER_URL } from '../../config/serverUrl';
import { useServerInfo } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useApi';
import { shareText } from '../../services/sharing';
import { joinLink } from '../../utils/joinLink';

export function useInvitation({ name, code }: RaceEvent): { link: string; share: () => void } {
  const { t } = useTranslation();
  const link = joinLink(useServerInfo()?.publicUrl ?? SERVER_URL, code);
  const share = useAction(() => shareText(t('manage.invite.message', { name, code, link })), {
    onSuccess: (how) => how === 'copied' && showToast(t('manage.invite.copied')),
  });
  return { link, share: share.mutate };
}
