import { courseProblems, summariseLayout, type WorkingCourse } from '@orienteering/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, IconButton } from '../../components/kit';
import { CourseCard } from '../courses/CourseCard';

interface CandidateCardProps {
  course: WorkingCourse;
  chosen: boolean;
  onToggle: () => void;
  onEdit: () => void;
}

export function CandidateCard({
  course,
  chosen,
  onToggle,
  onEdit,
}: CandidateCardProps): ReactElement {
  const { t } = useTranslation();
  const summary = useMemo(
    () => ({
      ...course,
      ...summariseLayout({ ...course, start: course.start!, finish: course.finish! }),
    }),
    [course],
  );
  const [problem] = useMemo(() => Object.values(courseProblems(course)), [course]);
  return (
    <CourseCard
      course={summary}
      role="checkbox"
      aria-checked={chosen}
      onPress={onToggle}
      leading={
        <Icon
          name={chosen ? 'checkbox' : 'square-outline'}
          size={24}
          ink={chosen ? 'brand' : 'muted'}
        />
      }
      action={
        <IconButton
          icon="create-outline"
          ink="muted"
          label={t('importing.change', { name: course.name })}
          onPress={onEdit}
        />
      }
    >
      {!!problem && (
        <AppText variant="caption" ink="danger">
          {problem}
        </AppText>
      )}
    </CourseCard>
  );
}
