import type { ReactElement } from 'react';

import { Card } from '../../components/Card.tsx';
import { DetailRow } from '../../components/DetailRow.tsx';
import type { TextRow } from '../../utils/proposalTexts.ts';

export function DetailRows({ rows }: { rows: readonly TextRow[] }): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Card>
      {rows.map(([label, value]) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
    </Card>
  );
}
