import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon.tsx';
import { useMaxBarFontScale } from '../hooks/useMaxBarFontScale.ts';
import { t } from '../i18n/i18n.ts';
import { PropertiesScreen } from '../screens/properties/PropertiesScreen.tsx';
import { SettingsScreen } from '../screens/settings/SettingsScreen.tsx';
import { FirstSyncProgress } from '../screens/sync/FirstSyncProgress.tsx';
import { TeamScreen } from '../screens/team/TeamScreen.tsx';
import { WorkScreen } from '../screens/work/WorkScreen.tsx';
import { useAppSelector } from '../store/core/hooks.ts';
import { selectIsInvited } from '../store/core/sessionSelectors.ts';
import { colors } from '../theme/theme.ts';
import { AppHeader } from '../components/AppHeader.tsx';
import { PropertyGate } from './PropertyGate.tsx';
import type { TabParams } from './types.ts';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<keyof TabParams, { active: IconName; inactive: IconName }> = {
  Properties: { active: 'pine-tree-variant', inactive: 'pine-tree-variant-outline' },
  Work: { active: 'clipboard-text', inactive: 'clipboard-text-outline' },
  Team: { active: 'account-group', inactive: 'account-group-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

export function TabNavigator(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isInvited = useAppSelector(selectIsInvited);
  const fontSize = Math.floor(13 * Math.min(useWindowDimensions().fontScale, useMaxBarFontScale()));
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        header: () => <AppHeader title={t(`navigation:tabs.${route.name}`)} />,
        title: t(`navigation:tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`navigation:tabs.${route.name}`),
        tabBarActiveTintColor: colors.green,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: 'System', fontSize, lineHeight: fontSize + 5, fontWeight: '600' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarIcon: ({ focused, color }) => (
          <Icon name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']} color={color} />
        ),
      })}
    >
      <Tabs.Screen name="Properties" component={PropertiesScreen} options={{ headerShown: false }} />
      <Tabs.Screen
        name="Work"
        component={WorkScreen}
        layout={({ children }) => (
          <>
            <FirstSyncProgress isInset />
            <PropertyGate scope="all">{children}</PropertyGate>
          </>
        )}
      />
      <Tabs.Screen
        name="Team"
        component={TeamScreen}
        options={{ tabBarBadge: isInvited ? 1 : undefined, tabBarBadgeStyle: { backgroundColor: colors.information } }}
      />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
