import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { useClient } from '../account/use-client';
import type { SignInParamList } from '../features/sign-in/sign-in-params';
import { SignInScreen } from '../features/sign-in/SignInScreen';
import { WelcomeScreen } from '../features/sign-in/WelcomeScreen';
import { StorageModeScreen } from '../features/storage-mode/StorageModeScreen';
import { BASE_PATH, INVITE_PATH, URL_SCHEME_PREFIX } from './app-urls';
import { AppNavigationContainer } from './AppNavigationContainer';

const SIGN_IN_PATH = 'sign-in';

const Stack = createNativeStackNavigator<SignInParamList>();

const linking: LinkingOptions<SignInParamList> = {
  prefixes: [URL_SCHEME_PREFIX],
  config: {
    path: BASE_PATH,
    initialRouteName: 'Welcome',
    screens: { Welcome: 'welcome', SignIn: SIGN_IN_PATH, StorageMode: 'storage' },
  },
  // Signing in uses up an invitation, so its URL must not stay in the address bar, as an alias would.
  getStateFromPath: (path, config) =>
    getStateFromPath(path.replace(`/${INVITE_PATH}?`, `/${SIGN_IN_PATH}?`), config),
};

export function SignInNavigator() {
  const isReturningUser = useStore(
    useClient().sessionStore,
    (state) => state.expiredEmail !== null,
  );
  return (
    <AppNavigationContainer linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!isReturningUser && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
        <Stack.Screen name="StorageMode" component={StorageModeScreen} />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
