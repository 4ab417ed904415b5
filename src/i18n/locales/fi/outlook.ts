export default {
  adoption: {
    openCount_one: '{{count, number}} kuviotiedoston suositus ei ole suunnitelmassa',
    openCount_other: '{{count, number}} kuviotiedoston suositusta ei ole suunnitelmassa',
    help: 'Jokaisesta tulee suunniteltu toimenpide, joka hinnoitellaan tiimin hinnastosta.',
    allYears: 'Kaikki vuodet',
    untilYear: '{{year}} mennessä',
    restricted: 'Suojeltu tai rajoitettu',
    adopt: 'Lisää suunnitelmaan',
    done_one: '{{count, number}} toimenpide lisättiin suunnitelmaan.',
    done_other: '{{count, number}} toimenpidettä lisättiin suunnitelmaan.',
    showActions: 'Näytä toimenpiteet',
    emptyTitle: 'Ei avoimia suosituksia',
    emptyMessage: 'Jokainen on suunnitelmassa, tehty tai poistettu siitä. Uudempi kuviotiedosto voi tuoda lisää.',
    noMatchesTitle: 'Ei vastaavia suosituksia',
    noMatchesMessage: 'Valitse toinen tyyppi tai myöhempi vuosi.',
  },
} as const;
