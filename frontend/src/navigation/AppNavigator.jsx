import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../contexts/PreferencesContext';
import { useUser } from '../contexts/SessionContext';
import { useLayout } from '../hooks/useLayout';
import { useText } from '../hooks/useText';
import { OfflineReserve } from './OfflineReserve';
import { ScreenGuard } from './ScreenGuard';
import { SCREENS } from './screens';
import { SideRail, TabBar } from './TabBar';
import { useStyles } from './TabBar.styles';
import { TABS } from './tabs';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const FRAMING = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ScreenGuard>{children}</ScreenGuard>,
};

function screensOf(role) {
  const tabNames = TABS[role].map(({ name }) => name);
  return {
    tabs: tabNames.map((name) => [name, SCREENS[role][name]]),
    stacked: Object.entries(SCREENS[role]).filter(([name]) => !tabNames.includes(name)),
  };
}

/** Addresses are /app/<path> on web and ownermessaging://app/<path> on a phone. */
function linkingOf(role) {
  const { tabs, stacked } = screensOf(role);
  const pathsOf = (screens) => Object.fromEntries(screens.map(([name, { path }]) => [name, path]));
  return {
    prefixes: ['ownermessaging://'],
    config: {
      path: 'app',
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stacked) },
    },
  };
}

function Tabs() {
  const { desk } = useLayout();
  return (
    <Tab.Navigator {...FRAMING} tabBar={(props) => !desk && <TabBar {...props} />}>
      {screensOf(useUser().role).tabs.map(([name, { component }]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

function Shell({ children, ...navigator }) {
  const styles = useStyles();
  return (
    <View style={styles.shell}>
      {useLayout().desk && <SideRail {...navigator} />}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

export function AppNavigator() {
  const { role } = useUser();
  const { dark, colors } = useTheme();
  const { t } = useText();
  const linking = useMemo(() => linkingOf(role), [role]);
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ formatter: () => t('terms.appName') }}
    >
      <Stack.Navigator {...FRAMING} layout={(props) => <Shell {...props} />}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {screensOf(role).stacked.map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <OfflineReserve />
    </NavigationContainer>
  );
}
