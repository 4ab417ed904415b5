export default {
  adoption: {
    openCount_one: '{{count, number}} from the stand file is not in the plan',
    openCount_other: '{{count, number}} from the stand file are not in the plan',
    help: 'Each becomes a planned action, priced from the team’s price list.',
    allYears: 'All years',
    untilYear: 'By {{year}}',
    restricted: 'Protected or restricted',
    adopt: 'Add to plan',
    done_one: '{{count, number}} action added to the plan.',
    done_other: '{{count, number}} actions added to the plan.',
    showActions: 'Show actions',
    emptyTitle: 'No open recommendations',
    emptyMessage: 'Each one is in the plan, done, or was deleted from it. A newer stand file may bring more.',
    noMatchesTitle: 'No matching recommendations',
    noMatchesMessage: 'Choose another type or a later year.',
  },
} as const;
