import { LIMITS } from '@orienteering/core';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useApi';
import { api } from '../../services/api';
import { pickFile, type PickedFile } from '../../services/pickFile';
import { describeError } from '../../utils/format';
import { showToast } from '../kit';

const MAP_UPLOADS = { mutationKey: ['uploadMap'] };

interface MapUpload {
  /** Asks for a file, and sends it. */
  begin(): void;
  sending: PickedFile | undefined;
  error: Error | null;
}

export function useMapUpload(onUploaded: (mapId: string) => void): MapUpload {
  const { t } = useTranslation();
  // An upload outlives the sheet that began it, and its failure then needs somewhere else to show.
  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);
  const send = useAction(async (file: PickedFile) => onUploaded((await api.uploadMap(file)).id), {
    ...MAP_UPLOADS,
    onError(error, { name }) {
      if (isShown.current) return;
      showToast(t('editor.map.notSent', { name, reason: describeError(error) }), 'danger');
    },
  });
  const pick = useAction(() => pickFile(LIMITS.mapFileBytes), {
    onSuccess: (file) => file && send.mutate(file),
    onError: undefined,
  });
  return {
    begin: pick.mutate,
    sending: send.isPending ? send.variables : undefined,
    error: pick.error ?? send.error,
  };
}

export function useIsUploadingMap(): boolean {
  return useIsMutating(MAP_UPLOADS) > 0;
}
