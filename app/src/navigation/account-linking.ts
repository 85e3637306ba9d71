import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { parsePairingLink } from '@tuckloft/core/rules/pairing-link';
import { BASE_PATH, URL_SCHEME_PREFIX } from './app-urls';
import type { TabName } from './route-table';
import { listScreenNames, routes } from './routes';
import { tabs } from './tabs';

type RootParamList = {
  Tabs: NavigatorScreenParams<Record<string, NavigatorScreenParams<ParamListBase>>>;
};

export const accountLinking: LinkingOptions<RootParamList> = {
  prefixes: [URL_SCHEME_PREFIX],
  // Each `initialRouteName` puts a screen under the linked one, so Back works after a reload.
  config: {
    path: BASE_PATH,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: Object.fromEntries(
          tabs.map((tab) => [
            tab.name,
            { initialRouteName: tab.firstScreen, screens: getScreenPaths(tab.name) },
          ]),
        ),
      },
      ...getScreenPaths('Root'),
    },
  },
  getStateFromPath: (path, config) => getStateFromPath(rewritePairingLink(path), config),
};

function getScreenPaths(stack: TabName | 'Root'): Record<string, string> {
  return Object.fromEntries(listScreenNames(stack).map((name) => [name, routes[name].path]));
}

/** The system's camera app opens a node's QR code as a link. */
function rewritePairingLink(path: string): string {
  const link = URL_SCHEME_PREFIX + path;
  if (!parsePairingLink(link)) return path;
  return `${BASE_PATH}/${routes.Pairing.path}?link=${encodeURIComponent(link)}`;
}
