import type { Course } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row } from '../../components/kit';
import type { EditorState } from '../../services/editing/createEditor';
import type { EditorCommands } from './useEditorCommands';

interface EditorFooterProps {
  state: EditorState;
  commands: EditorCommands;
  saved: Course | undefined;
}

export function EditorFooter({ state, commands, saved }: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const isSaved = !state.hasChanges && state.version !== null;
  const duplicate = (
    <Button
      look="outline"
      grow={1}
      label={t('courses.menu.duplicate')}
      onPress={commands.duplicate}
    />
  );

  if (saved?.status === 'archived') {
    return (
      <>
        <Notice icon="archive-outline" message={t('editor.archived')} />
        <Row>
          {duplicate}
          <Button grow={1} label={t('courses.menu.restore')} onPress={commands.restore} />
        </Row>
      </>
    );
  }
  if (saved?.locked) {
    return (
      <>
        <Notice
          icon="lock-closed-outline"
          message={t(isSaved ? 'editor.locked' : 'editor.lockedWithChanges')}
        />
        <Row>
          {duplicate}
          {commands.manage && (
            <Button grow={1} label={t('courses.menu.manage')} onPress={commands.manage} />
          )}
        </Row>
      </>
    );
  }
  // An event runs on the saved course, so changes are saved before its code goes out.
  const isAheadOfEvent = !!commands.manage && !isSaved;
  return (
    <Row>
      <Button
        look={isAheadOfEvent ? 'primary' : 'outline'}
        grow={1}
        icon={isSaved ? 'checkmark' : undefined}
        label={t(isSaved ? 'editor.saved' : 'common.save')}
        disabled={isSaved}
        busy={commands.isSaving}
        onPress={commands.save}
      />
      <Button
        grow={2}
        label={t(commands.manage ? 'courses.menu.manage' : 'editor.publish')}
        disabled={commands.isSaving || isAheadOfEvent}
        onPress={commands.manage || commands.publish}
      />
    </Row>
  );
}
