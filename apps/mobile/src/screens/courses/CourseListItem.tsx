import type { CourseSummary } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconButton, Row } from '../../components/kit';
import { CourseCard } from './CourseCard';
import { useHasUnsavedWork } from './useHasUnsavedWork';

interface CourseListItemProps {
  course: CourseSummary;
  onOpen: () => void;
  onMenu: (hasUnsavedWork: boolean) => void;
}

const STATUS_TONES = { draft: 'info', published: 'brand', archived: 'neutral' } as const;

export function CourseListItem({ course, onOpen, onMenu }: CourseListItemProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, status, eventCount } = course;
  const hasUnsavedWork = useHasUnsavedWork(id);
  return (
    <CourseCard
      course={course}
      onPress={onOpen}
      action={
        <IconButton
          icon="ellipsis-vertical"
          ink="muted"
          label={t('courses.menuFor', { name })}
          onPress={() => onMenu(hasUnsavedWork)}
        />
      }
    >
      <Row wrap gap="xs">
        <Badge label={t(`courses.status.${status}`)} tone={STATUS_TONES[status]} />
        {eventCount > 0 && <Badge label={t('courses.events', { count: eventCount })} />}
        {hasUnsavedWork && <Badge label={t('courses.unsaved')} tone="warning" />}
      </Row>
    </CourseCard>
  );
}
