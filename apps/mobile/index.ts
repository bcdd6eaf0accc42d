import { registerRootComponent } from 'expo';
import { App } from './App';
import { startCrashReports } from './src/services/crashReports';
import { announceCues } from './src/services/cues';
import { startLiveSharing } from './src/services/live';
import { feedRaces } from './src/services/location/feedRaces';

startCrashReports();

// The system may start the app for a race's fixes alone, in which case nothing is ever rendered.
announceCues();
feedRaces();
startLiveSharing();

registerRootComponent(App);
