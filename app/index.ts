// First, because the modules below use these globals while they load.
import './src/phone/network/polyfills';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import pMemoize from 'p-memoize';
import { createElement } from 'react';
import { createPhoneParts } from './src/phone/phone-parts';
import { PhoneApp } from './src/phone/PhoneApp';
import { defineBackgroundBackup } from './src/phone/photos/background-backup';
import { createAppRuntime } from './src/platform/create-app-runtime';

// The screens and the background task run in one JavaScript runtime, so they share one client.
const getRuntime = pMemoize(async () => createAppRuntime(await createPhoneParts()));

void preventAutoHideAsync();
defineBackgroundBackup(getRuntime);
registerRootComponent(() => createElement(PhoneApp, { getRuntime }));
