export default {
  area: {
    title: 'Lentoalue',
    source: 'Alueen valintatapa',
    next: 'Seuraava',
    tapCompartments: 'Napauta kuvioita, joiden yli lennetään.',
    draw: 'Piirrä',
    compartments: 'Kuviot',
    property: 'Tila',
    newFlight: 'Uusi lento',
    openFlight: 'Avaa lento',
  },
  export: {
    share: 'Jaa reittitiedosto',
    sharePart: 'Jaa tiedosto {{part}}',
    heightWarning:
      'Drooni pitää korkeutensa lähtöpaikkaan nähden. Nouse korkealta paikalta, ja tarkista reitti ja paluukorkeus ennen lentoa.',
    controllerApp: 'Ohjainsovellus',
    aircraft: 'Drooni',
    instructionsTitle: 'Näin lataat reitin',
    splitFlight:
      'Lento on liian pitkä yhdeksi reitiksi sovelluksessa {{format}}. Lennä sen {{fileCount}} tiedostoa järjestyksessä.',
    instructions: {
      djiPilot: 'Kopioi tiedosto ohjaimeen. Avaa DJI Pilot 2:ssa Flight Route ja napauta Import Route.',
      litchi:
        'Valitse Litchi Mission Hubissa Missions ja Import. Aseta reittitilaksi Straight Lines ja lopputoiminnoksi Return to Home.',
      qGroundControl:
        'Avaa QGroundControlissa Plan, sitten File ja Open. Siirrä lähtöpiste omaan sijaintiisi ja lähetä reitti drooniin.',
    },
  },
  plan: {
    photos: 'Kuvat',
    photoInterval: 'Kuvaväli {{length}}',
    flightTime: 'Lentoaika',
    speed: 'Nopeus {{length}}/s',
    lineSpacing: 'Linjaväli {{length}}',
    batteries: 'Akut',
    batteryDuration: '{{duration}} / akku',
    treetopOverlap: 'Peitto latvoissa',
    frontAndSide: 'Pituus ja sivu',
    clearance: 'Turvaväli',
    overTrees: 'Puiden pituus {{height}}',
    title: 'Lentosuunnitelma',
    showPath: 'Reitti kartalla',
    edit: 'Muokkaa',
    flyAgain: 'Lennä uudelleen',
  },
  planner: {
    defaultName: 'Lento {{date}}',
    saveAndExport: 'Tallenna ja vie',
    altitudeHint: 'Lähtöpaikasta mitattuna.',
    altitudeRange: {
      metric: 'Lentokorkeuden on oltava 30–120 m.',
      imperial: 'Lentokorkeuden on oltava 99–393 ft.',
    },
  },
  preview: {
    withPath: 'Lentoreitti alueen yllä, pohjoinen ylhäällä',
    withoutPath: 'Lentoalue, pohjoinen ylhäällä',
    invalidSettings: 'Reitti tarvitsee kelvolliset asetukset',
    lineCount_one: '{{count, number}} kuvauslinja, alkaa pisteestä',
    lineCount_other: '{{count, number}} kuvauslinjaa, alkaen pisteestä',
  },
} as const;
