import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountParams, SignedOutParams } from './params/accountParams.ts';
import type { ExchangeParams } from './params/exchangeParams.ts';
import type { LayerParams } from './params/layerParams.ts';
import type { MissionParams } from './params/missionParams.ts';
import type { PlanParams } from './params/planParams.ts';
import type { PropertyParams } from './params/propertyParams.ts';

export type TabParams = { Properties: undefined; Work: undefined; Team: undefined; Settings: undefined };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TeamSetup: undefined;
} & SignedOutParams &
  AccountParams &
  PropertyParams &
  PlanParams &
  LayerParams &
  ExchangeParams &
  MissionParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type RouteTable = {
  [Name in keyof StackParams]?: { component: ComponentType<ScreenProps<Name>> } & NativeStackNavigationOptions;
};
