import type { ReactElement } from 'react';

import { formatCuttingWarning } from '@latvus/domain/proposals/proposalText.ts';
import type { CuttingWarning } from '@latvus/domain/records/proposalSnapshot.ts';

import { useUnits } from '../../hooks/useUnits.ts';
import { InlineMessage } from '../InlineMessage.tsx';

export function CuttingWarnings({ warnings }: { warnings: readonly CuttingWarning[] }): ReactElement[] {
  const { unitSystem } = useUnits();
  return warnings
    .map((warning) => formatCuttingWarning(warning, unitSystem))
    .map((text) => <InlineMessage key={text} tone="amber" message={text} />);
}
