import { hasSmallRadius, PUNCH_METHODS } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, FieldFrame, Notice, Row } from '../kit';
import { CourseNumberField, type CourseFieldsProps } from './CourseFields';

export function PunchFields(props: CourseFieldsProps): ReactElement {
  const { course, problems, onEdit } = props;
  const { t } = useTranslation();
  return (
    <>
      <FieldFrame
        label={t('editor.fields.punchMethod')}
        hint={t(`editor.methodHint.${course.punchMethod}`)}
      >
        <Chips
          label={t('editor.fields.punchMethod')}
          options={PUNCH_METHODS.map((value) => ({
            value,
            label: t(`common.punchMethod.${value}`),
          }))}
          value={course.punchMethod}
          onChange={(punchMethod) => onEdit((current) => ({ ...current, punchMethod }))}
        />
      </FieldFrame>
      <Row>
        <CourseNumberField name="punchRadiusM" {...props} />
      </Row>
      {hasSmallRadius(course) && !problems.punchRadiusM && (
        <Notice tone="warning" message={t('editor.warnings.smallRadius')} />
      )}
    </>
  );
}
