import { expect, it } from 'vitest';

import { createProposal } from '@latvus/domain/proposals/test/planRecords.ts';

import { groupProposals } from './offerDeadlines.ts';

it('lists offers that expire within a week first, then the unanswered ones by the longest wait', () => {
  const sent = { status: 'sent', sentAt: '2027-02-01T10:00:00Z' };
  const fieldsByName = {
    draft: { validUntil: '2027-03-11' },
    accepted: { ...sent, status: 'accepted', validUntil: '2027-03-11' },
    withdrawn: { ...sent, withdrawnAt: sent.sentAt, validUntil: '2027-03-11' },
    inEightDays: { ...sent, validUntil: '2027-03-18' },
    inSevenDays: { ...sent, validUntil: '2027-03-17' },
    today: { ...sent, validUntil: '2027-03-10' },
    yesterday: { ...sent, validUntil: '2027-03-09' },
    undated: { ...sent, sentAt: '2027-01-01T10:00:00Z' },
  };
  const proposals = Object.entries(fieldsByName).map(([note, fields]) => createProposal([], { note, ...fields }));
  const groups = groupProposals(proposals, new Date(2027, 2, 10, 23, 30));
  expect(groups.map(({ group, members }) => [group, ...members.map(({ note }) => note)])).toEqual([
    ['expiring', 'today', 'inSevenDays'],
    ['expired', 'yesterday'],
    ['sent', 'undated', 'inEightDays'],
    ['draft', 'draft'],
    ['accepted', 'accepted'],
    ['withdrawn', 'withdrawn'],
  ]);
});
