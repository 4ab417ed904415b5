import { expect, test } from 'vitest';

import { findChangedFields } from './formChanges.ts';
import { convertDraftUnits } from './draftUnits.ts';

test('a metric draft is restored in imperial units with the same quantities and the same changed fields', () => {
  const draft = {
    values: { volumeM3: '100', heightM: '21.46', pricePerM3: '1,250', note: '100' },
    base: { values: { volumeM3: '', heightM: '21.46', pricePerM3: '', note: '' }, changeId: 'opened' },
    unitSystem: 'metric',
  };
  const { values, base } = convertDraftUnits(
    draft,
    'imperial',
    { volumeM3: 'volume', heightM: 'length', pricePerM3: 'pricePerVolume' },
    { volumeM3: '', heightM: '70.4', pricePerM3: '', note: '' },
  );
  expect(values).toEqual({ volumeM3: '3531.47', heightM: '70.4', pricePerM3: '1,250', note: '100' });
  expect(findChangedFields(values, base.values)).toEqual(['volumeM3', 'pricePerM3', 'note']);
});
