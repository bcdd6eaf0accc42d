import type { Course, LatLng, WorkingCourse } from '@orienteering/core';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, QueryState, Spinner } from '../../components/kit';
import { useAccount } from '../../hooks/useAccount';
import { useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { documentsOf } from '../../services/documents';
import { createEditor } from '../../services/editing/createEditor';
import { readUnsavedWork } from '../../services/editing/unsavedWork';
import { EditorWorkspace } from './EditorWorkspace';
import { useNewCourse } from './useNewCourse';

export function CourseEditorScreen({ route }: ScreenProps<'CourseEditor'>): ReactElement {
  const { t } = useTranslation();
  const documents = documentsOf(useAccount().id);
  const courseId = route.params?.courseId;
  // A new course has its id from the start, so that its first save can be repeated.
  const [newId] = useState(() => readUnsavedWork(documents, null)?.id ?? randomUUID());
  const id = courseId ?? newId;
  const query = useApiQuery('getCourse', { params: { id } }, { enabled: !!courseId });
  const fresh = useNewCourse();
  const opening = courseId ? query.data : fresh?.course;

  return opening ? (
    <OpenCourse key={id} {...{ id, opening }} saved={query.data} openAt={fresh?.openAt} />
  ) : (
    <Page title={t('editor.title')}>{courseId ? <QueryState query={query} /> : <Spinner />}</Page>
  );
}

interface OpenCourseProps {
  id: string;
  opening: Course | WorkingCourse;
  saved: Course | undefined;
  openAt: LatLng[] | undefined;
}

function OpenCourse({ id, opening, saved, openAt }: OpenCourseProps): ReactElement {
  const documents = documentsOf(useAccount().id);
  const [editor] = useState(() => createEditor({ id, opening, api, documents }));
  const [firstView] = useState(openAt);
  useEffect(() => saved && editor.receive(saved), [editor, saved]);
  return <EditorWorkspace editor={editor} saved={saved} openAt={firstView} />;
}
