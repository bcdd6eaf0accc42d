import type { RaceEvent } from '@orienteering/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText, Badge, Row } from '../../components/kit';
import { LiveBadge } from '../../components/LiveBadge';
import {
  CourseMapView,
  FitButton,
  MapLayout,
  type CourseMapHandle,
  type RunnerMarker,
} from '../../components/map';
import { useNameSearch } from '../../hooks/useNameSearch';
import { MAP_COLORS, space, TRACK_COLORS } from '../../theme';
import { LiveRefusal } from './LiveRefusal';
import { LiveRunnerRow } from './LiveRunnerRow';
import { useLiveRunners } from './useLiveRunners';

export function LiveField({ event }: { event: RaceEvent }): ReactElement {
  const { t } = useTranslation();
  const { connection, refusal, runners } = useLiveRunners(event);
  const map = useRef<CourseMapHandle>(null);
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const search = useNameSearch(runners, 'name', t('common.findRunner'));
  const [chosen, setChosen] = useState<{ id: string; followed: boolean } | null>(null);

  if (refusal) return <LiveRefusal reason={refusal.code} message={refusal.message} />;

  const [unnamed, staleWord] = [t('live.unnamed'), t('live.stale')];
  const markers = runners.flatMap(({ id, name, position, lastControl, stale }): RunnerMarker[] => {
    if (!position) return [];
    const selected = id === chosen?.id;
    const note = [lastControl, stale && staleWord].filter(Boolean).join(' · ');
    const color = selected ? TRACK_COLORS[0] : MAP_COLORS.position;
    const { lat, lon } = position;
    return [{ id, lat, lon, label: name ?? unnamed, note, color, stale, selected }];
  });
  const choose = (id: string): void => {
    Keyboard.dismiss();
    setChosen(id === chosen?.id && chosen.followed ? null : { id, followed: true });
  };
  const outCount = runners.filter(({ status }) => status === 'running').length;

  const courseMap = (
    <CourseMapView
      ref={map}
      course={event.course}
      map={event.map}
      runners={markers}
      follow={chosen?.followed ? markers.find(({ selected }) => selected) : null}
      onPan={() => setChosen(chosen && { ...chosen, followed: false })}
      onPressRunner={choose}
      buttons={
        <FitButton
          onPress={() => {
            setChosen(null);
            map.current?.fit();
          }}
        />
      }
    />
  );

  return (
    <MapLayout map={courseMap} panelShare={isTyping ? 0.75 : 0.4} fixedPanel>
      <View style={styles.header}>
        <Row role="status">
          <AppText variant="heading" style={styles.count}>
            {t('live.out', { count: outCount })}
          </AppText>
          {connection === 'live' ? (
            <LiveBadge />
          ) : (
            <Badge label={t(`live.connection.${connection}`)} tone="warning" icon="sync-outline" />
          )}
        </Row>
        {search.field}
      </View>
      <FlatList
        tabIndex={0}
        data={search.found}
        keyExtractor={({ id }) => id}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <LiveRunnerRow
            runner={item}
            selected={item.id === chosen?.id}
            onPress={() => choose(item.id)}
          />
        )}
        ListEmptyComponent={
          search.noMatch || (
            <AppText ink="muted" style={styles.empty}>
              {t('live.nobody')}
            </AppText>
          )
        }
      />
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  count: { flex: 1 },
  list: { padding: space.sm },
  empty: { padding: space.sm },
});
