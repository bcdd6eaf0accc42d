import { isComplete, nextControl } from '@orienteering/core';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/kit';
import { CourseMapView, FitButton, type CourseMapHandle } from '../../components/map';
import type { LiveRace } from '../../services/race';
import { TRACK_COLORS } from '../../theme';
import { followTrail } from './trail';

export function RaceMap({ race: { setup, state, fixes } }: { race: LiveRace }): ReactElement {
  const { course } = setup;
  const { punches, lastFix } = state;
  const { t } = useTranslation();
  const map = useRef<CourseMapHandle>(null);
  // The simulated runner is best watched against the whole course.
  const [following, setFollowing] = useState(!setup.simulated);
  const punchedSeqs = useMemo(() => punches.map(({ seq }) => seq), [punches]);
  const trail = useMemo(() => followTrail(fixes), [fixes]);

  function showWholeCourse(): void {
    setFollowing(false);
    map.current?.fit();
  }

  function follow(): void {
    setFollowing(true);
    if (lastFix) map.current?.centreOn(lastFix);
  }

  return (
    <CourseMapView
      ref={map}
      course={course}
      map={setup.map}
      punchedSeqs={punchedSeqs}
      next={isComplete(course, punches) ? 'finish' : nextControl(course, punches)?.seq}
      tracks={[{ id: 'trail', color: TRACK_COLORS[0], points: trail() }]}
      position={lastFix}
      follow={following ? (lastFix ?? course.start) : null}
      onPan={() => setFollowing(false)}
      buttons={
        <>
          <FitButton onPress={showWholeCourse} />
          <IconButton
            floating
            icon={following ? 'locate' : 'locate-outline'}
            ink={following ? 'brand' : 'text'}
            label={t('race.follow')}
            onPress={follow}
          />
        </>
      }
    />
  );
}
