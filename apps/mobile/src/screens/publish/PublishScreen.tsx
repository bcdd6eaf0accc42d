import { summariseLayout, type Course, type EventSettings } from '@orienteering/core';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  FormError,
  FormTextField,
  Notice,
  Page,
  PageScroll,
  QueryState,
  Row,
  showToast,
  usableData,
} from '../../components/kit';
import { CourseThumbnail } from '../../components/map';
import { useAction, useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { serverNow } from '../../services/api/serverClock';
import { publishCourse } from '../../services/editing/publishCourse';
import { showOnForm } from '../../utils/formErrors';
import { describeCourse, describePunching } from '../courses/describeCourse';
import { keepEvent } from '../events/useEnterEvent';
import { LiveSwitch } from './LiveSwitch';
import { OpenEventNotice } from './OpenEventNotice';
import { useOpenEvents } from './useOpenEvents';
import { useSettingsForm } from './useSettingsForm';
import { WindowFields } from './WindowFields';
import { windowPresets } from './windowPresets';

type Props = ScreenProps<'Publish'>;

export function PublishScreen({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('getCourse', { params: { id: route.params.courseId } });
  const course = usableData(query);
  return course ? (
    <PublishForm {...{ course, navigation }} />
  ) : (
    <Page title={t('publish.title')}>
      <QueryState query={query} />
    </Page>
  );
}

function PublishForm({ course, navigation }: { course: Course } & Pick<Props, 'navigation'>) {
  const { t } = useTranslation();
  // One id for every try, so that a reply lost on the way cannot leave two events.
  const [id] = useState(randomUUID);
  const [openedAt] = useState(serverNow);
  const sibling = useOpenEvents().find(({ courseId }) => courseId !== course.id);
  const publish = useAction(
    (settings: EventSettings) =>
      publishCourse(api, { id, courseId: course.id }, settings).then(keepEvent),
    { onError: undefined },
  );
  const form = useSettingsForm(
    { name: course.name, ...windowPresets(openedAt).week, liveEnabled: false },
    publish.isSuccess,
  );
  const submit = form.handleSubmit((settings) =>
    publish.mutate(settings, { onError: (error) => showOnForm(form, error) }),
  );

  const eventId = publish.data?.id;
  useEffect(() => {
    if (!eventId) return;
    showToast(t('publish.published'));
    navigation.replace('ManageEvent', { eventId });
  }, [eventId, navigation, t]);

  const layout = summariseLayout(course);
  return (
    <Page
      title={t('publish.title')}
      footer={
        course.status === 'archived' ? (
          <Notice tone="warning" message={t('publish.archived')} />
        ) : (
          <>
            <FormError control={form.control} />
            <Button label={t('publish.publish')} busy={publish.isPending} onPress={submit} />
          </>
        )
      }
    >
      <PageScroll>
        {!eventId && <OpenEventNotice courseId={course.id} />}
        <Card>
          <Row gap="md">
            <CourseThumbnail sketch={layout.sketch} type={course.type} size={56} />
            <View style={styles.courseText}>
              <AppText variant="heading">{course.name}</AppText>
              <AppText ink="muted">{describeCourse({ ...layout, type: course.type })}</AppText>
              <AppText ink="muted">{describePunching(course)}</AppText>
            </View>
          </Row>
          <FormTextField control={form.control} name="name" label={t('publish.name')} />
        </Card>
        <WindowFields {...{ form, openedAt, sibling }} />
        <Card>
          <Controller
            control={form.control}
            name="liveEnabled"
            render={({ field }) => <LiveSwitch value={!!field.value} onChange={field.onChange} />}
          />
        </Card>
        {!course.locked && (
          <Notice icon="lock-closed-outline" message={t('publish.locksCourse')}>
            <Button
              look="outline"
              label={t('publish.testRun')}
              onPress={() => navigation.navigate('TestRun', { courseId: course.id })}
            />
          </Notice>
        )}
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({ courseText: { flex: 1 } });
