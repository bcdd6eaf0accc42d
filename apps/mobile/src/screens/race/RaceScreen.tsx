import type { ReactElement } from 'react';
import { useObserved } from '../../hooks/useObserved';
import { recorder } from '../../services/race';
import { RaceView } from './RaceView';

/** It asks nothing of the server or the session, so it works offline and after a 401. */
export function RaceScreen(): ReactElement | null {
  const race = useObserved(recorder, (state) => state.race);
  return race && <RaceView race={race} />;
}
