import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import type { StackParams } from './routes';

/** The server answers these paths with the app, so none may be a path of the API. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  // By default the link is dropped after 150 ms, which a phone's cold start can outlast.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Home',
    screens: {
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      MagicLink: 'magic',
      NewPassword: 'new-password',
      Home: {
        screens: { Events: '', MyCourses: 'my-courses', History: 'history', Profile: 'profile' },
      },
      Upgrade: 'upgrade',
      Join: 'join/:code?',
      Event: 'event/:eventId',
      Results: 'event/:eventId/results',
      LiveMap: 'event/:eventId/live',
      PreStart: 'event/:eventId/start',
      ManageEvent: 'event/:eventId/manage',
      EditEvent: 'event/:eventId/edit',
      FinishSummary: 'run/:runId',
      TrackCompare: 'run/:runId/compare',
      Review: 'run/:runId/review',
      CourseEditor: 'course/:courseId?',
      ImportCourses: 'import',
      TestRun: 'course/:courseId/test',
      QrSheet: 'course/:courseId/qr',
      Publish: 'course/:courseId/publish',
    },
  },
};
