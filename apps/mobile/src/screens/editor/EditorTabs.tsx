import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Row, Touchable } from '../../components/kit';
import { radius, space, themedStyles } from '../../theme';

export type EditorTab = 'map' | 'controls' | 'settings';

/** The tab that shows the field at a path such as `controls.2.code`. */
export function tabOfField(path: string): EditorTab {
  return /^(start|finish|controls)\b/.test(path) ? 'controls' : 'settings';
}

interface EditorTabsProps {
  tabs: readonly EditorTab[];
  current: EditorTab;
  problemTabs: readonly EditorTab[];
  warningTabs: readonly EditorTab[];
  onChange: (tab: EditorTab) => void;
}

export function EditorTabs({
  tabs,
  current,
  problemTabs,
  warningTabs,
  onChange,
}: EditorTabsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" gap="xs" style={styles.bar}>
      {tabs.map((tab) => {
        const chosen = tab === current;
        const name = t(`editor.tabs.${tab}`);
        const count = problemTabs.filter((each) => each === tab).length;
        const warns = count === 0 && warningTabs.includes(tab);
        const calmLabel = warns ? t('editor.tabs.withWarnings', { name }) : name;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={chosen}
            aria-label={count > 0 ? t('editor.tabs.withProblems', { name, count }) : calmLabel}
            onPress={() => onChange(tab)}
            style={[styles.tab, chosen && styles.chosen]}
          >
            <AppText variant="label" ink={chosen ? 'brand' : 'muted'} maxFontSizeMultiplier={1.3}>
              {name}
            </AppText>
            {warns && <Icon name="warning" size={16} ink="warning" />}
            {count > 0 && (
              <View style={styles.count}>
                <AppText variant="caption" ink="onFill" centred maxFontSizeMultiplier={1.3}>
                  {count}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.brandTint },
  count: {
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
