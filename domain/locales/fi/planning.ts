export default {
  noCompartment: 'Ei kuviota',
  compartments_one: 'Kuvio {{numbers}}',
  compartments_other: 'Kuviot {{numbers}}',
  truncatedCompartments: 'Kuviot {{numbers}} ja {{omittedCount}} lisää',
  proposal: {
    notSent: {
      accepted: 'Tarjous on lähetettävä ennen hyväksymistä.',
      rejected: 'Tarjous on lähetettävä ennen hylkäämistä.',
    },
    participles: {
      sent: 'lähetetty',
      accepted: 'hyväksytty',
      rejected: 'hylätty',
    },
    decided: 'Tarjous on jo {{status}}, eikä sitä voi perua.',
    notEditable: 'Tarjous on jo {{status}}. Vain luonnosta voi muokata.',
    notDeletable: 'Tarjous on jo {{status}}, joten sitä ei voi poistaa.',
    actionReserved: 'Jokin näistä toimenpiteistä on jo toisessa tarjouksessa.',
  },
  warnings: {
    overlap: '{{compartments}}: rajat menevät päällekkäin, joten osa puustosta voi tulla lasketuksi kahdesti.',
    repeatedFelling: '{{compartments}}: mukana useassa uudistushakkuussa.',
    protected: '{{compartments}}: suojeltu. Tarkista, että hakkuu on sallittu.',
    deleted: 'Hakattava kuvio on poistettu, mutta sen puusto voi yhä olla mukana määrissä.',
    overCut: '{{compartments}}: vuoden {{year}} hakkuissa on {{volume}} enemmän kuin puustoa on.',
    restricted: '{{compartments}}: tätä hakkuutapaa on rajoitettu.',
    notified:
      '{{compartments}}: hakkuusta on jo tehty metsänkäyttöilmoitus. Tarkista, että puusto on pystyssä ja myymättä.',
    reshaped: '{{compartments}}: muuttunut tarjouksen lähettämisen jälkeen. Tarjouksen pinta-alat ovat taulukossa.',
    plantedEarly: '{{compartments}}: istutus on suunniteltu ennen uudistushakkuuta.',
  },
} as const;
