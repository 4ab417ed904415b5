import './src/services/native/polyfillPluralRules.ts';

import { registerRootComponent } from 'expo';

import { createApp } from './App.tsx';
import { createNativeServices } from './src/services/native/nativeServices.ts';

registerRootComponent(createApp(createNativeServices(process.env.EXPO_PUBLIC_API_URL)));
