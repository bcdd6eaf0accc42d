import { coursePath, finishesAtStart, legLengthsM } from '@orienteering/core';
import type { CourseWarning, EditTarget, WorkingCourse } from '@orienteering/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, Icon, Notice } from '../../components/kit';
import { space } from '../../theme';
import { formatLength } from '../../utils/format';
import { ControlRow } from './ControlRow';
import { PointRow } from './PointRow';
import type { Placing } from './usePlacing';
import { describeWarning, nameOfTarget } from './wording';

interface ControlListProps {
  course: WorkingCourse;
  problems: Record<string, string>;
  warnings: CourseWarning[];
  selected: EditTarget | null;
  /** Null on a course that cannot be changed. */
  placing: Placing | null;
  onSelect: (target: EditTarget) => void;
}

export function ControlList(props: ControlListProps): ReactElement {
  const { course, problems, warnings, selected, placing, onSelect } = props;
  const { t } = useTranslation();
  const { type, start, finish, controls } = course;
  const legsM = useMemo(
    () =>
      type === 'standard' && start && finish
        ? legLengthsM(coursePath({ start, finish, controls }))
        : [],
    [type, start, finish, controls],
  );
  const legTo = (index: number): string | undefined =>
    legsM[index] === undefined
      ? undefined
      : t('editor.leg', { length: formatLength(legsM[index]) });
  const lacking = problems.start ?? problems.controls;
  const joined = finishesAtStart(course);

  const endRow = (
    end: 'start' | 'finish',
    detail?: string,
    action?: ReactElement | null,
  ): ReactElement => (
    <PointRow
      mark={
        <Icon
          name={end === 'start' ? 'triangle-outline' : 'radio-button-on'}
          size={16}
          ink="text"
        />
      }
      title={t(`common.${end}`)}
      detail={course[end] ? detail : t('editor.notPlaced')}
      selected={selected === end}
      onPress={() => onSelect(end)}
    >
      {course[end] && action}
    </PointRow>
  );

  return (
    <FlatList
      data={controls}
      keyExtractor={({ id }) => id}
      windowSize={5}
      ListHeaderComponent={
        <>
          {!!lacking && (
            <View style={styles.notice}>
              <Notice tone="danger" message={lacking} />
            </View>
          )}
          {endRow('start')}
        </>
      }
      ListFooterComponent={endRow(
        'finish',
        [controls.length > 0 && legTo(controls.length), joined && t('editor.atStart')]
          .filter(Boolean)
          .join(' · '),
        placing && (
          <Button
            look="plain"
            style={styles.action}
            label={t(joined ? 'editor.tools.partFinish' : 'editor.tools.joinFinish')}
            onPress={() =>
              joined
                ? placing.setMode({ kind: 'move', target: 'finish' })
                : placing.move('finish', start!)
            }
          />
        ),
      )}
      renderItem={({ item: { code, points }, index }) => {
        const warning = warnings.find((each) => 'code' in each && each.code === code);
        return (
          <ControlRow
            {...{ index, type, points, placing, onSelect }}
            name={nameOfTarget(course, index).toLowerCase()}
            title={t('editor.code', { code })}
            detail={type === 'rogaining' ? t('common.points', { count: points }) : legTo(index)}
            problem={problems[`controls.${index}.code`]}
            warning={warning && describeWarning(warning)}
            selected={selected === index}
            isLast={index === controls.length - 1}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, paddingTop: 0 },
  action: { maxWidth: '45%' },
});
