import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common/Icon';
import { Boxes } from '../screens/Boxes';
import { Larder } from '../screens/Larder';
import { People } from '../screens/People';
import { Shopping } from '../screens/Shopping';
import { Week } from '../screens/Week';
import { writePreference } from '../storage/preferences';
import { palette } from '../styles/palette';
import { textStyles } from '../styles/typography';
import type { TabRoutes } from './routes';

const styles = StyleSheet.create({
  // The library's own weight would swap the bundled font for the system's.
  label: { ...textStyles.badge, fontWeight: 'normal' },
});

const BAR_HEIGHT = 58;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Week: 'calendar',
  Larder: 'book-open',
  Boxes: 'grid',
  Shopping: 'shopping-cart',
  People: 'users',
};

const Tab = createBottomTabNavigator<TabRoutes>();

function isTab(name: string | null): name is keyof TabRoutes {
  return Object.keys(ICONS).includes(name ?? '');
}

interface TabsProps {
  lastTab: string | null;
}

export function Tabs({ lastTab }: TabsProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      initialRouteName={isTab(lastTab) ? lastTab : 'Week'}
      screenListeners={({ route }) => ({
        focus: () => writePreference('lastTab', route.name),
      })}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarIcon: ({ color }) => (
          <Icon name={ICONS[route.name]} size={22} colour={color} />
        ),
      })}
    >
      <Tab.Screen name="Week" component={Week} />
      <Tab.Screen name="Larder" component={Larder} />
      <Tab.Screen name="Boxes" component={Boxes} />
      <Tab.Screen name="Shopping" component={Shopping} />
      <Tab.Screen name="People" component={People} />
    </Tab.Navigator>
  );
}
