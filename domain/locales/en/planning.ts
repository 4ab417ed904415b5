export default {
  noCompartment: 'No compartment',
  compartments_one: 'Compartment {{numbers}}',
  compartments_other: 'Compartments {{numbers}}',
  truncatedCompartments: 'Compartments {{numbers}} and {{omittedCount}} more',
  proposal: {
    notSent: {
      accepted: 'A proposal must be sent before it is accepted.',
      rejected: 'A proposal must be sent before it is rejected.',
    },
    participles: {
      sent: 'sent',
      accepted: 'accepted',
      rejected: 'rejected',
    },
    decided: 'This proposal was already {{status}}, and that is final.',
    notEditable: 'This proposal was already {{status}}. Only a draft can be edited.',
    notDeletable: 'This proposal was already {{status}}, so it cannot be deleted.',
    actionReserved: 'One of these actions is already in another proposal.',
  },
  warnings: {
    overlap: '{{compartments}}: the boundaries overlap, so some timber may be counted twice.',
    repeatedFelling: '{{compartments}}: in more than one final felling.',
    protected: '{{compartments}}: protected. Check that cutting is allowed.',
    deleted: 'A compartment to be cut has been deleted, but its timber may still be counted.',
    overCut: '{{compartments}}: the cuttings of {{year}} take {{volume}} more than stands.',
    restricted: '{{compartments}}: this kind of cutting is restricted.',
    notified: '{{compartments}}: a cutting is already notified. Check that the timber still stands and is unsold.',
    reshaped: '{{compartments}}: changed since this proposal was sent. The table gives the areas that it covers.',
    plantedEarly: '{{compartments}}: planting is planned before the final felling.',
  },
} as const;
