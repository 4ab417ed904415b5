export default {
  noCompartment: 'Ingen avdelning',
  compartments_one: 'Avdelning {{numbers}}',
  compartments_other: 'Avdelningarna {{numbers}}',
  truncatedCompartments: 'Avdelningarna {{numbers}} och {{omittedCount}} till',
  proposal: {
    notSent: {
      accepted: 'En offert måste skickas innan den accepteras.',
      rejected: 'En offert måste skickas innan den avböjs.',
    },
    participles: {
      sent: 'skickad',
      accepted: 'accepterad',
      rejected: 'avböjd',
    },
    decided: 'Offerten är redan {{status}}, och det går inte att ändra.',
    notEditable: 'Offerten är redan {{status}}. Bara ett utkast kan redigeras.',
    notDeletable: 'Offerten är redan {{status}} och kan därför inte tas bort.',
    actionReserved: 'En av åtgärderna ingår redan i en annan offert.',
  },
  warnings: {
    overlap: '{{compartments}}: gränserna överlappar, så en del virke kan räknas två gånger.',
    repeatedFelling: '{{compartments}}: ingår i mer än en slutavverkning.',
    protected: '{{compartments}}: omfattas av skydd. Kontrollera att avverkning är tillåten.',
    deleted: 'En avdelning som ska avverkas har tagits bort, men dess virke kan fortfarande vara medräknat.',
    overCut: '{{compartments}}: avverkningarna {{year}} tar {{volume}} mer än vad som står.',
    restricted: '{{compartments}}: denna typ av avverkning är begränsad.',
    notified: '{{compartments}}: en avverkning är redan anmäld. Kontrollera att virket står kvar och är osålt.',
    reshaped: '{{compartments}}: har ändrats sedan offerten skickades. Tabellen anger de arealer som den omfattar.',
    plantedEarly: '{{compartments}}: planteringen är planerad före slutavverkningen.',
  },
} as const;
