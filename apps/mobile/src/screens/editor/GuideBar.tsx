import {
  canRevisit,
  finishesAtStart,
  type EditTarget,
  type WorkingCourse,
} from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Icon,
  IconButton,
  Row,
  Touchable,
  type IconName,
} from '../../components/kit';
import { space } from '../../theme';
import { ADDING, type Placing, type PlacingMode } from './usePlacing';
import { nameOfTarget } from './wording';

interface GuideBarProps {
  course: WorkingCourse;
  mode: PlacingMode;
  placing: Placing;
  onPlaceAtCentre: () => void;
  onEditDetails: (target: EditTarget) => void;
}

/** Says what the next tap does, or holds the tools for the selected point. */
export function GuideBar(props: GuideBarProps): ReactElement {
  const { course, mode, placing, onPlaceAtCentre } = props;
  const { t } = useTranslation();

  function instruction(): string {
    if (!course.start) return t('editor.guide.start');
    if (mode.kind !== 'add') {
      const name = nameOfTarget(course, mode.target);
      return mode.kind === 'move'
        ? t('editor.guide.move', { name })
        : t('editor.guide.insert', { name: name.toLowerCase() });
    }
    return t(course.controls.length === 0 ? 'editor.guide.first' : 'editor.guide.next');
  }

  return (
    <Row style={styles.bar}>
      {mode.kind === 'selected' ? (
        <Tools {...props} target={mode.target} />
      ) : (
        <>
          <AppText aria-live="polite" style={styles.text}>
            {instruction()}
          </AppText>
          <Button
            look="plain"
            label={t('editor.guide.atCentre')}
            style={styles.centre}
            onPress={onPlaceAtCentre}
          />
        </>
      )}
      {mode.kind !== 'add' && (
        <IconButton
          icon="close"
          ink="muted"
          label={t('common.cancel')}
          onPress={() => placing.setMode(ADDING)}
        />
      )}
    </Row>
  );
}

function Tools({
  course,
  placing,
  onEditDetails,
  target,
}: GuideBarProps & { target: EditTarget }): ReactElement {
  const { t } = useTranslation();
  const isControl = typeof target === 'number';
  const tool = (
    name: 'edit' | 'move' | 'insert' | 'revisit' | 'delete' | 'partFinish' | 'joinFinish',
    icon: IconName,
    onPress: () => void,
  ): ReactElement => (
    <Touchable onPress={onPress} style={styles.tool}>
      <Icon name={icon} ink={name === 'delete' ? 'danger' : 'brand'} />
      <AppText variant="caption" centred maxFontSizeMultiplier={1.2}>
        {t(`editor.tools.${name}`)}
      </AppText>
    </Touchable>
  );

  return (
    <>
      <View style={styles.text}>
        {isControl && course.type === 'standard' && (
          <AppText variant="caption" ink="muted" numberOfLines={1}>
            {t('editor.number', { seq: target + 1 })}
          </AppText>
        )}
        <AppText variant="heading" numberOfLines={1}>
          {isControl ? course.controls[target]!.code : nameOfTarget(course, target)}
        </AppText>
      </View>
      {tool('edit', 'create-outline', () => onEditDetails(target))}
      {tool('move', 'move-outline', () => placing.setMode({ kind: 'move', target }))}
      {isControl ? (
        <>
          {course.type === 'standard' &&
            tool('insert', 'git-commit-outline', () => placing.setMode({ kind: 'insert', target }))}
          {canRevisit(course, target) &&
            tool('revisit', 'repeat-outline', () => placing.revisit(target))}
          {tool('delete', 'trash-outline', () => placing.remove(target))}
        </>
      ) : finishesAtStart(course) ? (
        tool('partFinish', 'flag-outline', () =>
          placing.setMode({ kind: 'move', target: 'finish' }),
        )
      ) : (
        target === 'finish' &&
        tool('joinFinish', 'flag-outline', () => placing.move('finish', course.start!))
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 0,
    minHeight: 60,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
  centre: { maxWidth: 104 },
  tool: { paddingHorizontal: 3, alignItems: 'center', justifyContent: 'center' },
});
