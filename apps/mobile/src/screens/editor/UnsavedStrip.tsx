import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Row } from '../../components/kit';
import type { EditorState } from '../../services/editing/createEditor';
import { space, themedStyles } from '../../theme';

interface UnsavedStripProps {
  state: EditorState;
  onDiscard: () => void;
}

/** News about the unsaved changes themselves. */
export function UnsavedStrip({ state, onDiscard }: UnsavedStripProps): ReactElement | null {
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
