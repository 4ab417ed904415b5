import type { ReactElement } from 'react';

import { AppText } from './AppText.tsx';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="heading" role="heading">
      {children}
    </AppText>
  );
}
