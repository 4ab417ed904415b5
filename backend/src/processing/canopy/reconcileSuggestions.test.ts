import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { createSuggestionPayload } from '../../../../dev/test/recordPayloads.ts';
import { createSuggestion, reconcileSuggestions } from './reconcileSuggestions.ts';

const patch = createSuggestionPayload(randomUUID());
const [stored, found] = [0, 1].map(() => createSuggestion(patch, patch.propertyId, patch.laterAt));

it('does not offer again a suggestion that was dismissed during the comparison', () => {
  expect(reconcileSuggestions({ previous: [stored], current: [], found: [found] })).toEqual([]);
});

it('does not delete a suggestion whose dismissal was undone during the comparison', () => {
  expect(reconcileSuggestions({ previous: [], current: [stored], found: [] })).toEqual([]);
});
