import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/kit';
import type { EditorState } from '../../services/editing/createEditor';
import type { EditorCommands } from './useEditorCommands';
import type { Placing } from './usePlacing';

interface HeaderButtonsProps {
  state: EditorState;
  commands: EditorCommands;
  placing: Placing | null;
}

export function EditorHeaderButtons({
  state,
  commands,
  placing,
}: HeaderButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { past, future } = state.history;
  return (
    <>
      {placing && (
        <>
          <IconButton
            icon="arrow-undo-outline"
            label={t('editor.undo')}
            disabled={past.length === 0}
            onPress={placing.undo}
          />
          <IconButton
            icon="arrow-redo-outline"
            label={t('editor.redo')}
            disabled={future.length === 0}
            onPress={placing.redo}
          />
        </>
      )}
      <IconButton icon="ellipsis-vertical" label={t('editor.more')} onPress={commands.showMenu} />
    </>
  );
}
