import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles, TOUCH_TARGET, useIsDesk } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';

interface SheetProps {
  title: string;
  /** Without it, only the sheet's own buttons lead on. */
  onClose?: () => void;
  children: ReactNode;
}

/** Covers its parent while mounted, so render it beside the screen's `Page`, not inside it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isDesk = useIsDesk();
  return (
    <Overlay label={title} onClose={onClose}>
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, isDesk && styles.deskFrame, { paddingTop: top + space.huge }]}
      >
        <View style={[styles.sheet, isDesk && styles.deskSheet, { paddingBottom: bottom }]}>
          <Row style={styles.header}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            {onClose && (
              <IconButton icon="close" label={t('common.close')} ink="muted" onPress={onClose} />
            )}
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  deskFrame: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  deskSheet: { borderRadius: radius.sheet, marginBottom: space.huge },
  header: {
    minHeight: space.md + TOUCH_TARGET,
    paddingLeft: space.xl,
    paddingRight: space.sm,
    paddingTop: space.md,
  },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.xl, paddingTop: space.sm },
}));
