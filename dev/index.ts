import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '../App.tsx';
import { cacheAppShell } from './browser/appShell.ts';
import { browserServices } from './browser/browserServices.ts';

void cacheAppShell();
registerRootComponent(createApp(browserServices));
