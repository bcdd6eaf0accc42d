import {
  COURSE_TYPES,
  featureNeededForCourse,
  withoutRevisits,
  withType,
} from '@orienteering/core';
import type { CourseType, WorkingCourse } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsPremium } from '../../hooks/useAccount';
import { openUpgrade } from '../../navigation/navigationRef';
import { Button, Chips, FieldFrame, Notice, Row, TextField } from '../kit';
import { NumberField } from './NumberField';

export interface CourseFieldsProps {
  course: WorkingCourse;
  problems: Record<string, string>;
  onEdit: (change: (course: WorkingCourse) => WorkingCourse, typedField?: string) => void;
}

type NumberName = 'timeLimitMin' | 'penaltyPerMin' | 'requiredCount' | 'punchRadiusM';

export function CourseNumberField({
  name,
  course,
  problems,
  onEdit,
}: CourseFieldsProps & { name: NumberName }): ReactElement {
  const { t } = useTranslation();
  return (
    <NumberField
      label={t(`editor.fields.${name}`)}
      value={course[name]}
      error={problems[name]}
      style={styles.share}
      onChange={(value) => onEdit((current) => ({ ...current, [name]: value }), name)}
    />
  );
}

/** The course's name and type, and the fields that go with the type. */
export function CourseFields(props: CourseFieldsProps): ReactElement {
  const { course, problems, onEdit } = props;
  const { t } = useTranslation();
  const plan = useIsPremium() ? 'premium' : 'free';
  const needsPremium = (type: CourseType): boolean => !!featureNeededForCourse(plan, { type });
  const hasForbiddenRevisits =
    course.type !== 'standard' && withoutRevisits(course).controls.length < course.controls.length;

  return (
    <>
      <TextField
        label={t('editor.fields.name')}
        selectTextOnFocus
        value={course.name}
        error={problems.name}
        onChangeText={(name) => onEdit((current) => ({ ...current, name }), 'name')}
      />
      <FieldFrame label={t('editor.fields.type')} hint={t(`editor.typeHint.${course.type}`)}>
        <Chips
          label={t('editor.fields.type')}
          options={COURSE_TYPES.map((value) => ({
            value,
            label: t(`common.courseType.${value}`),
            icon: needsPremium(value) ? 'diamond-outline' : undefined,
          }))}
          value={course.type}
          onChange={(type) =>
            needsPremium(type)
              ? openUpgrade('courseTypes')
              : onEdit((current) => withType(current, type))
          }
        />
      </FieldFrame>
      {hasForbiddenRevisits && (
        <Notice tone="danger" message={t('editor.revisitsForbidden')}>
          <Button
            look="outline"
            label={t('editor.removeRevisits')}
            onPress={() => onEdit(withoutRevisits)}
          />
        </Notice>
      )}
      {course.type === 'rogaining' && (
        <Row style={styles.pair}>
          <CourseNumberField name="timeLimitMin" {...props} />
          <CourseNumberField name="penaltyPerMin" {...props} />
        </Row>
      )}
      {course.type === 'scatter' && (
        <Row>
          <CourseNumberField name="requiredCount" {...props} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, share: { flex: 1 } });
