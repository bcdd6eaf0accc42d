import type { EventSummary, RunStatus } from '@orienteering/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Detail } from '../../components/kit';
import { CourseThumbnail } from '../../components/map';
import type { WindowState } from '../../hooks/useWindowStates';
import { space } from '../../theme';
import { formatWindow } from '../../utils/format';
import { describeEventCourse, EventBadges } from './EventFacts';

interface EventListItemProps {
  event: EventSummary;
  state: WindowState;
  localStatus?: RunStatus;
}

export const EventListItem = memo(function EventListItem(props: EventListItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event } = props;
  return (
    <Card onPress={() => navigation.navigate('Event', { eventId: event.id })} style={styles.card}>
      <CourseThumbnail sketch={event.sketch} type={event.courseType} size={80} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {event.name}
        </AppText>
        <Detail small icon="map-outline" text={describeEventCourse(event)} />
        <Detail small icon="calendar-outline" text={formatWindow(event)} />
        <Detail
          small
          icon="people-outline"
          text={t('events.runners', { count: event.runnerCount })}
        />
        <EventBadges {...props} underHeading />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: space.md },
  text: { flex: 1, gap: space.xs },
});
