import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useObserved } from '../hooks/useObserved';
import { InvitedScreen } from '../screens/auth/InvitedScreen';
import { MagicLinkScreen } from '../screens/auth/MagicLinkScreen';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { UpgradeScreen } from '../screens/billing/UpgradeScreen';
import { TrackCompareScreen } from '../screens/compare/TrackCompareScreen';
import { CourseEditorScreen } from '../screens/editor/CourseEditorScreen';
import { EventScreen } from '../screens/events/EventScreen';
import { JoinScreen } from '../screens/events/JoinScreen';
import { ImportCoursesScreen } from '../screens/importing/ImportCoursesScreen';
import { LiveMapScreen } from '../screens/live/LiveMapScreen';
import { EditEventScreen } from '../screens/manage/EditEventScreen';
import { ManageEventScreen } from '../screens/manage/ManageEventScreen';
import { PreStartScreen } from '../screens/prestart/PreStartScreen';
import { TestRunScreen } from '../screens/prestart/TestRunScreen';
import { PublishScreen } from '../screens/publish/PublishScreen';
import { QrSheetScreen } from '../screens/qrSheet/QrSheetScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { FinishSummaryScreen } from '../screens/summary/FinishSummaryScreen';
import { session } from '../services/session';
import { useColors, useScheme } from '../theme';
import { HomeTabs } from './HomeTabs';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import type { StackParams } from './routes';
import { SCREEN_LISTENERS } from './screenListeners';

const Stack = createNativeStackNavigator<StackParams>();

// From iOS 26 a swipe anywhere goes back, also one meant for a slider or a map. The edge is enough.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { user, expired } = useObserved(session);
  const signedIn = user && !expired;

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={initialState}
      theme={{
        ...base,
        colors: { ...base.colors, primary: colors.brand, background: colors.page },
      }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenListeners={SCREEN_LISTENERS}>
        {signedIn ? (
          <Stack.Group navigationKey={user.id}>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
            <Stack.Screen name="Upgrade" component={UpgradeScreen} />
            <Stack.Screen name="Join" component={JoinScreen} />
            <Stack.Screen name="Event" component={EventScreen} />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="TrackCompare" component={TrackCompareScreen} />
            <Stack.Screen name="LiveMap" component={LiveMapScreen} />
            <Stack.Screen name="PreStart" component={PreStartScreen} />
            <Stack.Screen name="TestRun" component={TestRunScreen} />
            <Stack.Screen name="FinishSummary" component={FinishSummaryScreen} />
            <Stack.Screen name="CourseEditor" component={CourseEditorScreen} />
            <Stack.Screen name="ImportCourses" component={ImportCoursesScreen} />
            <Stack.Screen name="QrSheet" component={QrSheetScreen} />
            <Stack.Screen name="Publish" component={PublishScreen} />
            <Stack.Screen name="ManageEvent" component={ManageEventScreen} />
            <Stack.Screen name="EditEvent" component={EditEventScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="Join" component={InvitedScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="MagicLink" component={MagicLinkScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
