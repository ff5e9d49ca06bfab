import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon, type IconName } from '../components/common/AppIcon';
import { colors } from '../constants/colors';
import { layout } from '../constants/layout';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useNotificationLink } from '../hooks/useNotificationLink';
import { BuilderScreen } from '../screens/BuilderScreen';
import { ConnectScreen } from '../screens/ConnectScreen';
import { MonitorScreen } from '../screens/MonitorScreen';
import { ProfilesScreen } from '../screens/ProfilesScreen';
import { QuickMessagesScreen } from '../screens/QuickMessagesScreen';
import { TerminalScreen } from '../screens/TerminalScreen';

const PORTRAIT_TAB_BAR_HEIGHT = 56;

function createTabOptions(name: string, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: `${name} tab`,
    tabBarIcon: ({ focused }) => (
      <AppIcon name={icon} color={focused ? 'accent' : 'textSecondary'} />
    ),
  };
}

/** Monitor is inside its tab, so the user can change tabs while it polls. */
const ProfilesStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { ProfileList: ProfilesScreen, Monitor: MonitorScreen },
});

export const Tabs = createBottomTabNavigator({
  // AppNavigator already clears the system bars at these edges.
  safeAreaInsets: { left: 0, right: 0 },
  screenOptions: {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    // Five labels cannot grow on a phone; each also has an icon and an accessibility label.
    tabBarAllowFontScaling: false,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarActiveBackgroundColor: colors.surfaceVariant,
    tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
  },
  screens: {
    Connect: { screen: ConnectScreen, options: createTabOptions('Connect', 'usb') },
    Terminal: { screen: TerminalScreen, options: createTabOptions('Terminal', 'console') },
    Modbus: { screen: BuilderScreen, options: createTabOptions('Modbus', 'swap-horizontal') },
    Profiles: { screen: ProfilesStack, options: createTabOptions('Profiles', 'gauge') },
    Quick: { screen: QuickMessagesScreen, options: createTabOptions('Quick', 'flash') },
  },
}).with(function TabNavigator({ Navigator }) {
  // The tabs stay mounted below every other screen.
  useNotificationLink();
  const tabHeight = useIsLandscape() ? layout.touchTarget : PORTRAIT_TAB_BAR_HEIGHT;
  const height = tabHeight + useSafeAreaInsets().bottom;
  return <Navigator screenOptions={{ tabBarStyle: { height } }} />;
});
