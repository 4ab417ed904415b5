import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguage, i18n } from '@latvus/domain/i18n/i18n.ts';

import { navigationTheme } from '../theme/libraryThemes.ts';

/** Mounts every screen again when the language changes, with the same routes open. */
export function TranslatedNavigationContainer({ children }: { children: ReactNode }): ReactElement {
  useTranslation(undefined, { i18n });
  const [navigationState, setNavigationState] = useState<NavigationState>();
  return (
    <NavigationContainer
      key={getLanguage()}
      initialState={navigationState}
      onStateChange={setNavigationState}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
