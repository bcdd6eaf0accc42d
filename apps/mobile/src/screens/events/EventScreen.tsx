import type { RaceEvent } from '@orienteering/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, Detail, Page, PageScroll } from '../../components/kit';
import { CourseMapView } from '../../components/map';
import { useLocalRuns } from '../../hooks/useLocalRuns';
import { useWindowState } from '../../hooks/useWindowStates';
import type { ScreenProps } from '../../navigation/routes';
import { radius, space, themedStyles } from '../../theme';
import { formatWindow } from '../../utils/format';
import { CourseRules } from './CourseRules';
import { EventAction } from './EventAction';
import { describeEventCourse, EventBadges } from './EventFacts';
import { FollowButtons } from './FollowButtons';
import { LeaveButton } from './LeaveButton';
import { TopResults } from './TopResults';
import { localRunOf, unsyncedStatus } from './localRun';
import { WithEvent } from './WithEvent';

export function EventScreen({ route }: ScreenProps<'Event'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WithEvent id={route.params.eventId} title={t('events.detail.title')}>
      {(event) => <EventDetails event={event} />}
    </WithEvent>
  );
}

function EventDetails({ event }: { event: RaceEvent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const state = useWindowState(event);
  const localRun = localRunOf(event, useLocalRuns());
  const eventId = event.id;

  const organiser = t('events.by', { name: event.ownerName });
  return (
    <Page
      title={t('events.detail.title')}
      actions={
        event.isOwner && (
          <Button
            look="plain"
            icon="settings-outline"
            label={t('events.detail.manage')}
            onPress={() => navigation.navigate('ManageEvent', { eventId }, { pop: true })}
          />
        )
      }
      footer={<EventAction {...{ event, state, localRun }} />}
    >
      <PageScroll>
        <Card style={styles.hero}>
          <View style={styles.map}>
            <CourseMapView course={event.course} map={event.map} still />
          </View>
          <View style={styles.facts}>
            <AppText variant="title" role="heading">
              {event.name}
            </AppText>
            <EventBadges {...{ event, state }} localStatus={unsyncedStatus(localRun)} />
            <Detail icon="map-outline" text={describeEventCourse(event)} />
            <Detail
              icon="calendar-outline"
              text={t('events.detail.window', { window: formatWindow(event) })}
            />
            <Detail
              icon="people-outline"
              text={`${organiser} · ${t('events.runners', { count: event.runnerCount })}`}
            />
          </View>
        </Card>
        <FollowButtons event={event} />
        <CourseRules event={event} />
        <TopResults event={event} />
        {!localRun && <LeaveButton event={event} />}
      </PageScroll>
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: { gap: 0, padding: 0 },
  map: {
    height: 220,
    overflow: 'hidden',
    borderTopLeftRadius: radius.lg - 1,
    borderTopRightRadius: radius.lg - 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  facts: { gap: space.sm, padding: space.lg },
}));
