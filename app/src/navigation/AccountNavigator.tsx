import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useLayout } from '../theme/use-layout';
import { accountLinking } from './account-linking';
import { AppNavigationContainer } from './AppNavigationContainer';
import type { TabName } from './route-table';
import { listScreenNames, routes } from './routes';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { tabs, type TabDefinition } from './tabs';
import { RouteStacksContext } from './use-app-navigation';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

/** Five tabs with a stack each, under a root stack for the screens that cover them. */
export function AccountNavigator() {
  return (
    <RouteStacksContext value={routes}>
      <AppNavigationContainer linking={accountLinking}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {renderScreens('Root')}
        </Stack.Navigator>
      </AppNavigationContainer>
    </RouteStacksContext>
  );
}

function Tabs() {
  const { hasSidebar } = useLayout();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false, tabBarPosition: hasSidebar ? 'left' : 'bottom' }}
      tabBar={(props) => (hasSidebar ? <Sidebar {...props} /> : <TabBar {...props} />)}
    >
      {tabs.map((tab) => (
        <Tab.Screen key={tab.name} name={tab.name}>
          {() => <TabStack tab={tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function TabStack({ tab }: { tab: TabDefinition }) {
  return (
    <Stack.Navigator
      initialRouteName={tab.firstScreen}
      screenOptions={{ headerShown: false, title: tab.label }}
    >
      {renderScreens(tab.name)}
    </Stack.Navigator>
  );
}

function renderScreens(stack: TabName | 'Root') {
  return listScreenNames(stack).map((name) => (
    <Stack.Screen
      key={name}
      name={name}
      // `RouteTable` has already checked each component against its own params.
      component={routes[name].component as ComponentType}
      options={routes[name].options}
    />
  ));
}
