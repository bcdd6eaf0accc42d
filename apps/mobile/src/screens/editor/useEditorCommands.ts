import { courseDraftSchema, type Course } from '@orienteering/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { ask, showToast } from '../../components/kit';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useApi';
import { useObserved } from '../../hooks/useObserved';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { documentsOf } from '../../services/documents';
import { createEditor, type Editor } from '../../services/editing/createEditor';
import { showMenu } from '../courses/showMenu';
import { useCourseActions } from '../courses/useCourseActions';
import { useManageEvents } from '../courses/useManageEvents';
import { useSaving, type Saving } from './useSaving';

export interface EditorCommands extends Omit<Saving, 'save'> {
  save(): Promise<void>;
  publish(): Promise<void>;
  duplicate(): Promise<void>;
  restore(): void;
  /** False while the course has no event. */
  manage: false | (() => Promise<void>);
  showMenu(): void;
}

/** All that leads out of the editor. Whatever needs the saved course saves first. */
export function useEditorCommands(
  editor: Editor,
  saved: Course | undefined,
  onProblems: (paths: string[]) => void,
): EditorCommands {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'CourseEditor'>['navigation']>();
  const documents = documentsOf(useAccount().id);
  const actions = useCourseActions();
  const manage = useManageEvents()(editor.id);
  const params = { courseId: editor.id };
  const saveCopy = useAction((copy: Editor) => copy.save());

  /** Unsaved changes move to the copy, and the original stays as the server has it. */
  async function duplicate(): Promise<void> {
    const copy = saved && (await actions.duplicate(saved));
    if (!copy) return;
    const { history, hasChanges, baseline } = editor.get();
    if (hasChanges) {
      const { name, controls } = history.present;
      const heir = createEditor({ id: copy.id, opening: copy, api, documents });
      heir.edit(() => ({
        ...history.present,
        name: name === baseline.name ? copy.name : name,
        controls: controls.map((control) => ({ ...control, id: randomUUID() })),
      }));
      editor.discard();
      // Should this fail, the changes wait in the copy as unsaved work.
      await saveCopy.mutateAsync(heir).catch(() => {});
    }
    navigation.setParams({ courseId: copy.id });
  }

  const { save, ...saving } = useSaving({
    editor,
    onProblems,
    onSaved: () => navigation.setParams(params),
    onCopy: duplicate,
  });
  const saveAndOpen = (screen: 'Publish' | 'TestRun' | 'QrSheet') => async () => {
    if (await save()) navigation.navigate(screen, params);
  };
  const exportAs = (format: 'xml' | 'gpx') => () => {
    const { data, error } = courseDraftSchema.safeParse(editor.get().history.present);
    if (data) actions.exportAs(data, format);
    else onProblems(error.issues.map(({ path }) => path.join('.')));
  };

  usePreventRemove(
    useObserved(editor, ({ hasChanges }) => hasChanges),
    async ({ data }) => {
      const answer = await ask({
        title: t('editor.leaving.title'),
        options: [
          { value: 'save', label: t('editor.leaving.save'), look: 'primary' },
          ...(editor.get().kept
            ? [{ value: 'keep', label: t('editor.leaving.keep') } as const]
            : []),
          { value: 'discard', label: t('editor.discard') },
        ],
      });
      if (answer === 'discard') editor.discard();
      if (answer && (answer !== 'save' || (await save()))) navigation.dispatch(data.action);
    },
  );

  return {
    ...saving,
    async save() {
      if (await save()) showToast(t('editor.savedToast'));
    },
    publish: saveAndOpen('Publish'),
    duplicate,
    manage,
    restore: () => saved && actions.restore(saved),
    showMenu: () =>
      showMenu(editor.get().history.present.name, '', {
        manage,
        publishAgain: manage && saveAndOpen('Publish'),
        testRun: saveAndOpen('TestRun'),
        qrSheet: saveAndOpen('QrSheet'),
        duplicate: !!saved && duplicate,
        exportXml: exportAs('xml'),
        exportGpx: exportAs('gpx'),
      }),
  };
}
