import type { Course } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, IconButton, Notice, Row } from '../../components/kit';
import type { EditorState } from '../../services/editing/createEditor';
import { space, themedStyles } from '../../theme';
import type { EditorCommands } from './useEditorCommands';
import type { Placing } from './usePlacing';

interface ChromeProps {
  state: EditorState;
  commands: EditorCommands;
}

export function EditorHeaderButtons({
  state,
  commands,
  placing,
}: ChromeProps & { placing: Placing | null }): ReactElement {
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

export function EditorFooter({
  state,
  commands,
  saved,
}: ChromeProps & { saved: Course | undefined }): ReactElement {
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
          {isSaved && <Button grow={1} label={t('editor.publish')} onPress={commands.publish} />}
        </Row>
      </>
    );
  }
  return (
    <Row>
      <Button
        look="outline"
        grow={1}
        icon={isSaved ? 'checkmark' : undefined}
        label={t(isSaved ? 'editor.saved' : 'common.save')}
        disabled={isSaved}
        busy={commands.isSaving}
        onPress={commands.save}
      />
      <Button
        grow={2}
        label={t('editor.publish')}
        disabled={commands.isSaving}
        onPress={commands.publish}
      />
    </Row>
  );
}

/** News about the unsaved changes themselves. */
export function UnsavedStrip({
  state,
  onDiscard,
}: {
  state: EditorState;
  onDiscard: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (state.kept && !state.restored) return null;
  return (
    <Row role="status" style={styles.strip}>
      <AppText style={styles.text}>{t(state.kept ? 'editor.restored' : 'editor.notKept')}</AppText>
      {state.restored && <Button look="plain" label={t('editor.discard')} onPress={onDiscard} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { paddingLeft: space.lg, paddingRight: space.xs, backgroundColor: colors.warningTint },
  text: { flex: 1, paddingVertical: space.xs },
}));
