import type { CourseSummary } from '@orienteering/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chips,
  EmptyState,
  Notice,
  Page,
  PageList,
  QueryState,
  Row,
} from '../../components/kit';
import { useApiQuery } from '../../hooks/useApi';
import { useNameSearch } from '../../hooks/useNameSearch';
import { space } from '../../theme';
import { CourseListItem } from './CourseListItem';
import { useCourseMenu } from './useCourseMenu';
import { isActive, useCreateCourse } from './useCreateCourse';
import { useHasUnsavedWork } from './useHasUnsavedWork';

const SHELVES = ['current', 'archived'] as const;

export function MyCoursesTab(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('listCourses', {});
  return (
    <Page title={t('common.tabs.MyCourses')}>
      {query.data ? (
        <CourseList courses={query.data.courses} refresh={query.refetch} />
      ) : (
        <QueryState query={query} />
      )}
    </Page>
  );
}

interface CourseListProps {
  courses: CourseSummary[];
  refresh: () => Promise<unknown>;
}

function CourseList({ courses, refresh }: CourseListProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const create = useCreateCourse();
  const importFile = useCreateCourse('ImportCourses');
  const showMenu = useCourseMenu();
  const hasUnsavedCourse = useHasUnsavedWork(null);
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('current');

  const hasArchive = !courses.every(isActive);
  const showsArchive = hasArchive && shelf === 'archived';
  const shelved = courses.filter((course) => isActive(course) !== showsArchive);
  const search = useNameSearch(shelved, 'name', t('courses.search'));
  const buttons = (grow?: number): ReactElement => (
    <>
      <Button icon="add" label={t('courses.create')} grow={grow} onPress={create} />
      <Button
        look="outline"
        icon="document-outline"
        label={t('courses.import')}
        grow={grow}
        onPress={importFile}
      />
    </>
  );

  return (
    <PageList
      data={search.found}
      keyExtractor={({ id }) => id}
      refresh={refresh}
      ListHeaderComponent={
        <View style={styles.header}>
          {hasUnsavedCourse && (
            <Notice tone="warning" message={t('courses.unsavedCourse')}>
              <Button
                look="outline"
                label={t('courses.resume')}
                onPress={() => navigate('CourseEditor')}
              />
            </Notice>
          )}
          {courses.length > 0 && <Row>{buttons(1)}</Row>}
          {search.field}
          {hasArchive && (
            <Chips
              label={t('courses.shelf.label')}
              options={SHELVES.map((value) => ({ value, label: t(`courses.shelf.${value}`) }))}
              value={shelf}
              onChange={setShelf}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        search.noMatch || (
          <EmptyState
            icon="map-outline"
            title={t(hasArchive ? 'courses.allArchived' : 'courses.empty')}
            message={t('courses.emptyAdvice')}
          >
            {courses.length === 0 && buttons()}
          </EmptyState>
        )
      }
      renderItem={({ item }) => (
        <CourseListItem
          course={item}
          onOpen={() => navigate('CourseEditor', { courseId: item.id })}
          onMenu={(hasUnsavedWork) => showMenu(item, hasUnsavedWork)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
