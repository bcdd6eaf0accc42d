import type { PremiumFeature } from '@orienteering/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Events: undefined;
  MyCourses: undefined;
  History: undefined;
  Profile: undefined;
};

/** Ids only, so that every screen survives a reload or opens from a link. */
export type StackParams = {
  SignIn: undefined;
  SignUp: undefined;
  MagicLink: { token?: string } | undefined;
  NewPassword: undefined;

  Home: NavigatorScreenParams<TabParams> | undefined;
  Upgrade: { feature?: PremiumFeature } | undefined;

  Join: { code?: string } | undefined;
  Event: { eventId: string };
  Results: { eventId: string };
  TrackCompare: { runId: string };
  LiveMap: { eventId: string };

  PreStart: { eventId: string };
  TestRun: { courseId: string };
  FinishSummary: { runId: string };

  CourseEditor: { courseId?: string } | undefined;
  ImportCourses: undefined;
  QrSheet: { courseId: string };
  Publish: { courseId: string };
  ManageEvent: { eventId: string };
  EditEvent: { eventId: string };
  Review: { runId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // React Navigation types `useNavigation` through this global.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
