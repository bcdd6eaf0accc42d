import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/kit';
import { useFreshAccount } from '../hooks/useFreshAccount';
import { AccountTab } from '../screens/account/AccountTab';
import { MyCoursesTab } from '../screens/courses/MyCoursesTab';
import { EventsTab } from '../screens/events/EventsTab';
import { HistoryTab } from '../screens/history/HistoryTab';
import { textStyles, themedStyles, useColors, useScheme } from '../theme';
import type { TabParams } from './routes';
import { SCREEN_LISTENERS } from './screenListeners';

const Tabs = createBottomTabNavigator<TabParams>();

const ICONS = { Events: 'flag', MyCourses: 'map', History: 'time', Profile: 'person' } as const;
const BAR_HEIGHT = 60;

function FrostedBar(): ReactElement {
  const styles = useStyles();
  return (
    <BlurView tint={useScheme()} style={StyleSheet.absoluteFill}>
      <View style={styles.frost} />
    </BlurView>
  );
}

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  useFreshAccount();
  return (
    <Tabs.Navigator
      screenListeners={SCREEN_LISTENERS}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${name}`),
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.muted,
        // Four enlarged labels do not fit a phone's width.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: textStyles.caption,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        tabBarBackground: () => <FrostedBar />,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
            size={24}
            ink={focused ? 'brand' : 'muted'}
          />
        ),
      })}
    >
      <Tabs.Screen name="Events" component={EventsTab} />
      <Tabs.Screen name="MyCourses" component={MyCoursesTab} />
      <Tabs.Screen name="History" component={HistoryTab} />
      <Tabs.Screen name="Profile" component={AccountTab} />
    </Tabs.Navigator>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { position: 'absolute', elevation: 0, borderTopWidth: 1, borderColor: colors.line },
  frost: { flex: 1, backgroundColor: colors.tabBar },
}));
