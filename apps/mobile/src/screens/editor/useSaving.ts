import { courseProblems, isApiError, UnreachableError, type Course } from '@orienteering/core';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ask, showToast } from '../../components/kit';
import { apiQuery, useAction } from '../../hooks/useApi';
import type { Editor } from '../../services/editing/createEditor';
import { NewerVersionError } from '../../services/editing/saveCourse';
import { describeError, formatMoment } from '../../utils/format';

interface SavingOptions {
  editor: Editor;
  onSaved: () => void;
  /** The paths of the faulty fields. */
  onProblems: (paths: string[]) => void;
  onCopy: () => Promise<void>;
}

export interface Saving {
  /** Resolves to true once the server holds what the editor shows. */
  save(): Promise<boolean>;
  isSaving: boolean;
  /** What the server faulted in the last save, beyond what the schema finds. */
  refusedFields: Record<string, string> | undefined;
}

export function useSaving({ editor, onSaved, onProblems, onCopy }: SavingOptions): Saving {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { queryKey } = apiQuery('getCourse', { params: { id: editor.id } });
  const action = useAction((overVersion: number | undefined) => editor.save(overVersion), {
    onError: undefined,
  });

  async function settleConflict(newer: Course): Promise<boolean> {
    const answer = await ask({
      title: t('editor.conflict.title'),
      message: t('editor.conflict.message', { moment: formatMoment(newer.updatedAt) }),
      options: [
        { value: 'copy', label: t('editor.conflict.copy'), look: 'primary' },
        { value: 'mine', label: t('editor.conflict.mine') },
        { value: 'theirs', label: t('editor.conflict.theirs') },
      ],
    });
    if (answer === 'mine') return send(newer.version);
    if (answer === 'theirs') editor.discard(newer);
    if (answer === 'copy') await onCopy();
    return false;
  }

  async function send(overVersion?: number): Promise<boolean> {
    try {
      queryClient.setQueryData(queryKey, await action.mutateAsync(overVersion));
      onSaved();
      return true;
    } catch (error) {
      if (error instanceof NewerVersionError) return settleConflict(error.newer);
      if (isApiError(error, 'premium_required', 'signed_out')) return false;
      // The course may have been locked or archived meanwhile, which the editor then shows.
      if (isApiError(error)) void queryClient.invalidateQueries({ queryKey });
      if (isApiError(error) && error.details.fields) onProblems(Object.keys(error.details.fields));
      const isKept = error instanceof UnreachableError && editor.get().kept;
      showToast(isKept ? t('editor.keptOffline') : describeError(error), 'danger');
      return false;
    }
  }

  return {
    async save() {
      const { history, hasChanges, version } = editor.get();
      if (!hasChanges && version !== null) return true;
      const faulty = Object.keys(courseProblems(history.present));
      if (faulty.length === 0) return send();
      onProblems(faulty);
      return false;
    },
    isSaving: action.isPending,
    refusedFields: isApiError(action.error) ? action.error.details.fields : undefined,
  };
}
