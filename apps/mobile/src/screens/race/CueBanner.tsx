import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AppText, Icon, Row } from '../../components/kit';
import { recorder } from '../../services/race';
import { radius, space, themedStyles } from '../../theme';

const SHOWN_FOR_MS = 5000;

/** The latest punch or refused scan, large enough to read on the run. */
export function CueBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shown, setShown] = useState<{ text: string; isPunch: boolean } | null>(null);

  useEffect(
    () =>
      recorder.onCues((cues) => {
        const cue = cues
          .filter((each) => each.kind === 'punch' || each.kind === 'scanRefused')
          .at(-1);
        if (!cue) return;
        const isPunch = cue.kind === 'punch';
        const text = isPunch
          ? t('race.punched', { label: cue.label })
          : t(`race.refusal.${cue.reason}`);
        setShown({ text, isPunch });
      }),
    [t],
  );

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.text);
    const timer = setTimeout(() => setShown(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <View role="alert" style={[styles.banner, !shown.isPunch && styles.refusal]}>
      <Row gap="md">
        <Icon name={shown.isPunch ? 'checkmark-circle' : 'close-circle'} size={36} ink="onFill" />
        <AppText variant="title" ink="onFill" style={styles.text}>
          {shown.text}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
  refusal: { backgroundColor: colors.danger },
  text: { flexShrink: 1 },
}));
