export default {
  adoption: {
    openCount_one: '{{count, number}} förslag från avdelningsfilen saknas i planen',
    openCount_other: '{{count, number}} förslag från avdelningsfilen saknas i planen',
    help: 'Varje förslag blir en planerad åtgärd med pris från teamets prislista.',
    allYears: 'Alla år',
    untilYear: 'Senast {{year}}',
    restricted: 'Skyddad eller begränsad',
    adopt: 'Lägg till i planen',
    done_one: '{{count, number}} åtgärd lades till i planen.',
    done_other: '{{count, number}} åtgärder lades till i planen.',
    showActions: 'Visa åtgärder',
    emptyTitle: 'Inga öppna åtgärdsförslag',
    emptyMessage: 'Alla finns i planen, är utförda eller har tagits bort ur den. En nyare avdelningsfil kan ge fler.',
    noMatchesTitle: 'Inga förslag matchar',
    noMatchesMessage: 'Välj en annan typ eller ett senare år.',
  },
} as const;
