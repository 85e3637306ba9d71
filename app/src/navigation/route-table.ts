import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabName = 'DevicesTab' | 'FilesTab' | 'PhotosTab' | 'TransfersTab' | 'SettingsTab';

/** The props of a screen named `Name` that takes `Params`. */
export interface RouteProps<Name extends string, Params extends object | undefined> {
  route: RouteProp<Record<Name, Params>, Name>;
  navigation: NativeStackNavigationProp<Record<Name, Params>, Name>;
}

export interface RouteDefinition<Props> {
  component: ComponentType<Props>;
  /** The URL under /app/, such as `devices/:nodeId`. Other params go into the query string. */
  path: string;
  /** The tab whose stack holds the screen. A `Root` screen covers the tab bar and sidebar. */
  stack: TabName | 'Root';
  options?: NativeStackNavigationOptions;
}

/** The screens of one feature. Params are strings, because they are read back from URLs. */
export type RouteTable<ParamList extends ParamListBase> = {
  [Name in keyof ParamList & string]: RouteDefinition<RouteProps<Name, ParamList[Name]>>;
};
