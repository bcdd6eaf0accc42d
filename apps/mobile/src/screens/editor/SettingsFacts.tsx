import type { WorkingCourse } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, FieldFrame, PageScroll } from '../../components/kit';

interface SettingsFactsProps {
  course: WorkingCourse;
  mapName: string | undefined;
}

/** The settings of a course that cannot be changed. */
export function SettingsFacts({ course, mapName }: SettingsFactsProps): ReactElement {
  const { t } = useTranslation();
  const facts = [
    [t('editor.fields.name'), course.name],
    [t('editor.fields.type'), t(`common.courseType.${course.type}`)],
    [t('editor.fields.timeLimitMin'), course.timeLimitMin],
    [t('editor.fields.penaltyPerMin'), course.penaltyPerMin],
    [t('editor.fields.requiredCount'), course.requiredCount],
    [t('editor.fields.punchMethod'), t(`common.punchMethod.${course.punchMethod}`)],
    [t('editor.fields.punchRadiusM'), course.punchRadiusM],
    [t('editor.map.title'), mapName ?? t('editor.map.none')],
  ] as const;
  return (
    <PageScroll>
      <Card>
        {facts
          .filter(([, value]) => value !== null)
          .map(([label, value]) => (
            <FieldFrame key={label} label={label}>
              <AppText variant="label">{value}</AppText>
            </FieldFrame>
          ))}
      </Card>
    </PageScroll>
  );
}
