import type { InitialState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useObserved } from '../hooks/useObserved';
import { RaceScreen } from '../screens/race/RaceScreen';
import { recorder, type RunSetup } from '../services/race';
import { RootNavigator } from './RootNavigator';

function summaryOf({ id: runId, eventId }: RunSetup): InitialState {
  const event = eventId ? [{ name: 'Event', params: { eventId } }] : [];
  const home = { name: 'Home', params: { screen: eventId ? 'Events' : 'MyCourses' } };
  return { routes: [home, ...event, { name: 'FinishSummary', params: { runId } }] };
}

/** While a race is on there is no navigator, so neither Back, a link nor a 401 can leave it. */
export function RaceGate(): ReactElement {
  const racing = useObserved(recorder, ({ phase, race }) =>
    phase === 'racing' ? race!.setup : null,
  );
  const [lastRaced, setLastRaced] = useState(racing);
  if (racing && racing !== lastRaced) setLastRaced(racing);
  if (racing) return <RaceScreen />;
  return <RootNavigator initialState={lastRaced ? summaryOf(lastRaced) : undefined} />;
}
