import { useLayoutEffect } from 'react';

import { useAppNavigation } from '../hooks/useAppNavigation.ts';
import { useLatestCallback } from '../hooks/useLatestCallback.ts';
import { colors } from '../theme/theme.ts';
import type { IconName } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';

interface HeaderActionProps {
  icon?: IconName;
  label: string;
  onPress: () => unknown;
}

/** Puts a screen's destructive action in its header, away from the main button, while it is mounted. */
export function HeaderAction({ icon = 'delete-outline', label, onPress }: HeaderActionProps): null {
  const navigation = useAppNavigation();
  const handlePress = useLatestCallback(onPress);
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <IconButton icon={icon} label={label} color={colors.error} onPress={handlePress} />,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, icon, label, handlePress]);
  return null;
}
