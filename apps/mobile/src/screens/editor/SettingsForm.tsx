import { PUNCH_METHODS, type CourseWarning } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CourseNumberField,
  CourseFields,
  type CourseFieldsProps,
} from '../../components/courseFields/CourseFields';
import { Card, Chips, FieldFrame, ListRow, Notice, PageScroll, Row } from '../../components/kit';
import { describeWarning } from './wording';

interface SettingsFormProps extends CourseFieldsProps {
  warnings: CourseWarning[];
  mapName: string | undefined;
  onChooseMap: () => void;
}

export function SettingsForm({
  warnings,
  mapName,
  onChooseMap,
  ...fields
}: SettingsFormProps): ReactElement {
  const { course, problems, onEdit } = fields;
  const { t } = useTranslation();
  const smallRadius = warnings.find(({ kind }) => kind === 'smallRadius');
  return (
    <PageScroll>
      <Card>
        <CourseFields {...fields} />
      </Card>
      <Card>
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
          <CourseNumberField name="punchRadiusM" {...fields} />
        </Row>
        {smallRadius && !problems.punchRadiusM && (
          <Notice tone="warning" message={describeWarning(smallRadius)} />
        )}
      </Card>
      <Card>
        <ListRow
          icon="layers-outline"
          title={t('editor.map.title')}
          detail={mapName ?? t('editor.map.none')}
          onPress={onChooseMap}
        />
        {!!problems.mapId && <Notice tone="danger" message={problems.mapId} />}
      </Card>
    </PageScroll>
  );
}
