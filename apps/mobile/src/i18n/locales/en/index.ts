import auth from './auth.json';
import billing from './billing.json';
import common from './common.json';
import compare from './compare.json';
import courses from './courses.json';
import editor from './editor.json';
import events from './events.json';
import history from './history.json';
import importing from './importing.json';
import live from './live.json';
import manage from './manage.json';
import map from './map.json';
import prestart from './prestart.json';
import profile from './profile.json';
import publish from './publish.json';
import qrSheet from './qrSheet.json';
import race from './race.json';
import results from './results.json';
import review from './review.json';
import strava from './strava.json';
import summary from './summary.json';

export const en = {
  auth,
  billing,
  common,
  compare,
  courses,
  editor,
  events,
  history,
  importing,
  live,
  manage,
  map,
  prestart,
  profile,
  publish,
  qrSheet,
  race,
  results,
  review,
  strava,
  summary,
};
