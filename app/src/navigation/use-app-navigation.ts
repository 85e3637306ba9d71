import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { createContext, useMemo } from 'react';
import { useRequiredContext } from '../kit/use-required-context';
import type { RouteDefinition } from './route-table';
import type { ScreenName, ScreenParams } from './screen-params';
import { tabs } from './tabs';

type RouteStacks = Record<ScreenName, Pick<RouteDefinition<never>, 'stack'>>;

/** Screens get the route table from context, because the table itself imports the screens. */
export const RouteStacksContext = createContext<RouteStacks | null>(null);

type OpenScreen = <Name extends ScreenName>(
  name: Name,
  ...params: undefined extends ScreenParams[Name] ? [ScreenParams[Name]?] : [ScreenParams[Name]]
) => void;

export interface AppNavigation {
  /** Shows a screen, switching to its tab. Returns to the screen if its stack already has it. */
  openScreen: OpenScreen;
  /** Adds another instance of a screen of the current stack, such as a subfolder. */
  pushScreen: OpenScreen;
  /** Replaces the current screen with another of the same stack. */
  replaceScreen: OpenScreen;
  goBack(): void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const routes = useRequiredContext(RouteStacksContext, 'RouteStacksContext');
  return useMemo(
    () => ({
      openScreen: (name, ...[params]) =>
        navigation.dispatch(createOpenAction(routes, name, params)),
      pushScreen: (name, ...[params]) => navigation.dispatch(StackActions.push(name, params)),
      replaceScreen: (name, ...[params]) => navigation.dispatch(StackActions.replace(name, params)),
      goBack: () => navigation.goBack(),
    }),
    [navigation, routes],
  );
}

function createOpenAction(routes: RouteStacks, name: ScreenName, params: object | undefined) {
  const { stack } = routes[name];
  if (stack === 'Root') return CommonActions.navigate(name, params);
  // With `initial: false`, a tab that was never opened keeps its first screen under this one.
  const initial = tabs.some((tab) => tab.firstScreen === name);
  return CommonActions.navigate(
    'Tabs',
    { screen: stack, params: { screen: name, params, initial, pop: true } },
    { pop: true },
  );
}
