import { createNativeStackNavigator, type NativeStackHeaderProps } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useEffect } from 'react';

import { useIsTablet } from '../hooks/useIsTablet.ts';
import { useServices } from '../hooks/useServices.ts';
import { t } from '../i18n/i18n.ts';
import { SyncAlerts } from '../screens/sync/SyncAlerts.tsx';
import { useAppDispatch, useAppSelector } from '../store/core/hooks.ts';
import { reportFailure } from '../store/core/reportFailure.ts';
import { selectSessionStatus } from '../store/core/sessionSelectors.ts';
import { resumeTrack } from '../store/damage/trackRecording.ts';
import { AppHeader } from '../components/AppHeader.tsx';
import { RouteGate } from './RouteGate.tsx';
import { accountRoutes, signedOutRoutes, teamSetupRoutes } from './routes/accountRoutes.ts';
import { exchangeRoutes } from './routes/exchangeRoutes.ts';
import { layerRoutes } from './routes/layerRoutes.ts';
import { missionRoutes } from './routes/missionRoutes.ts';
import { planRoutes } from './routes/planRoutes.ts';
import { propertyRoutes } from './routes/propertyRoutes.ts';
import { StartupScreen } from './StartupScreen.tsx';
import { TabNavigator } from './TabNavigator.tsx';
import { TranslatedNavigationContainer } from './TranslatedNavigationContainer.tsx';
import type { RouteTable, StackParams } from './types.ts';
import { useSignInReminder } from './useSignInReminder.ts';

const Stack = createNativeStackNavigator();

const ROUTES_BY_STATUS: Record<'signedOut' | 'needsTeam' | 'ready', RouteTable> = {
  signedOut: signedOutRoutes,
  needsTeam: teamSetupRoutes,
  ready: {
    Tabs: { component: TabNavigator, headerShown: false },
    ...propertyRoutes,
    ...planRoutes,
    ...accountRoutes,
    ...layerRoutes,
    ...exchangeRoutes,
    ...missionRoutes,
  },
};

/** The other routes have no header, or set its title themselves. */
type TitledRouteName = Exclude<
  keyof StackParams,
  'Tabs' | 'SignIn' | 'SignUp' | 'Map' | 'PropertyEditor' | 'DamageEditor'
>;

function renderHeader({ options, route, back, navigation }: NativeStackHeaderProps): ReactElement {
  return (
    <AppHeader
      title={options.title ?? t(`navigation:titles.${route.name as TitledRouteName}`)}
      onBack={back && navigation.goBack}
    >
      {options.headerRight?.({})}
    </AppHeader>
  );
}

export function RootNavigator(): ReactElement {
  const status = useAppSelector(selectSessionStatus);
  const dispatch = useAppDispatch();
  const { appLifecycle } = useServices();
  const isTablet = useIsTablet();
  useSignInReminder();

  // Android lets the location service start only while the app is visible, so createApp cannot do this.
  useEffect(() => {
    if (status !== 'ready') return undefined;
    const resumeRecording = (): void => void dispatch(reportFailure(resumeTrack()));
    resumeRecording();
    // The user may return from the settings with location switched on or its permission granted.
    return appLifecycle.addForegroundListener(resumeRecording);
  }, [dispatch, appLifecycle, status]);

  if (status === 'loading') return <StartupScreen />;
  return (
    <TranslatedNavigationContainer>
      <Stack.Navigator
        screenOptions={{ header: renderHeader, orientation: isTablet ? 'default' : 'portrait_up' }}
        screenLayout={({ route, children }) => <RouteGate route={route}>{children}</RouteGate>}
      >
        {Object.entries(ROUTES_BY_STATUS[status]).map(([name, { component, ...options }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
        ))}
      </Stack.Navigator>
      {status === 'ready' && <SyncAlerts />}
    </TranslatedNavigationContainer>
  );
}
