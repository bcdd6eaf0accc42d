import { featureNeededForCourse, type Course, type CourseSummary } from '@orienteering/core';
import { courseToGpx, courseToIofXml } from '@orienteering/core/formats';
import { useTranslation } from 'react-i18next';
import { ask, askToConfirm, showToast } from '../../components/kit';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useApi';
import { openUpgrade } from '../../navigation/navigationRef';
import { api } from '../../services/api';
import { documentsOf } from '../../services/documents';
import { duplicateCourse } from '../../services/editing/duplicateCourse';
import { keepUnsavedWork } from '../../services/editing/unsavedWork';
import { shareFile } from '../../services/sharing';
import { isActive, useIsAtCourseLimit } from './useCreateCourse';

type Listed = Pick<CourseSummary, 'id' | 'name' | 'type' | 'status'>;

const EXPORTS = {
  xml: { write: courseToIofXml, mimeType: 'application/xml' },
  gpx: { write: courseToGpx, mimeType: 'application/gpx+xml' },
};

export interface CourseActions {
  /** Resolves to the copy, or to null when none was made. */
  duplicate(course: Listed): Promise<Course | null>;
  archive(course: Listed): Promise<void>;
  restore(course: Listed): void;
  remove(course: Listed): Promise<void>;
  exportAs(course: Parameters<typeof courseToGpx>[0], format: keyof typeof EXPORTS): void;
}

/** What can be done to a saved course, with the questions that go before. */
export function useCourseActions(): CourseActions {
  const { t } = useTranslation();
  const documents = documentsOf(useAccount().id);
  const isAtLimit = useIsAtCourseLimit();
  const toasting = (message: string) => ({ onSuccess: () => showToast(message) });
  const duplicate = useAction(duplicateCourse, toasting(t('courses.done.duplicated')));
  const archive = useAction(api.archiveCourse, toasting(t('courses.done.archived')));
  const restore = useAction(api.restoreCourse, toasting(t('courses.done.restored')));
  const share = useAction(shareFile);
  const remove = useAction(
    async (id: string) => {
      await api.deleteCourse({ params: { id } });
      keepUnsavedWork(documents, id, null);
    },
    toasting(t('courses.done.deleted')),
  );

  return {
    async duplicate(course) {
      const archiveOriginal =
        isAtLimit && isActive(course) && !featureNeededForCourse('free', { type: course.type });
      if (archiveOriginal) {
        const answer = await ask({
          title: t('courses.atLimit.title'),
          message: t('courses.atLimit.message'),
          options: [
            { value: 'archive', label: t('courses.atLimit.archive'), look: 'primary' },
            { value: 'upgrade', label: t('courses.atLimit.upgrade'), icon: 'diamond-outline' },
          ],
        });
        if (answer === 'upgrade') openUpgrade('moreCourses');
        if (answer !== 'archive') return null;
      }
      return duplicate.mutateAsync({ id: course.id, archiveOriginal }).catch(() => null);
    },
    async archive({ id, name, status }) {
      const agreed =
        status === 'draft' ||
        (await askToConfirm({
          title: t('courses.archiveQuestion', { name }),
          message: t('courses.archiveEffect'),
          confirmLabel: t('courses.menu.archive'),
        }));
      if (agreed) archive.mutate({ params: { id } });
    },
    restore: ({ id }) => restore.mutate({ params: { id } }),
    async remove({ id, name }) {
      const agreed = await askToConfirm({
        title: t('courses.deleteQuestion', { name }),
        message: t('courses.deleteEffect'),
        confirmLabel: t('common.delete'),
        destructive: true,
      });
      if (agreed) remove.mutate(id);
    },
    exportAs(course, extension) {
      const { write, mimeType } = EXPORTS[extension];
      share.mutate({ name: course.name, extension, mimeType, content: write(course) });
    },
  };
}
