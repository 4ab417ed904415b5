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
    start: 'Alku',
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
    sharedPart: 'Tiedosto {{part}} jaettu',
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
  djiFly: {
    notFlown:
      'Malleille Mini 4 Pro, Air 3 ja Mavic 3. Tätä tiedostotyyppiä ei ole koelennetty: tarkista reitti ja pidä drooni näkyvissä.',
    placeholder: '1. Tallenna DJI Flyssa mikä tahansa reittipistelento ja sulje sovellus.',
    locate:
      '2. Etsi sen tiedosto tietokoneella USB:n kautta polun Android/data/dji.go.v5/files/waypoint uusimmasta kansiosta. Avaa iPhonessa Tiedostot, DJI Fly, wayline_mission.',
    replace: '3. Korvaa tiedosto tällä ja säilytä sen nimi. Avaa lento DJI Flyssa, mutta älä tallenna sitä uudelleen.',
    timer:
      '4. Aseta paluukorkeus ja valitse Timed Shot ({{periodS}} s, 12 MP). Paina laukaisinta ensimmäisen kuvauslinjan alussa ja uudelleen viimeisen jälkeen. Tiedosto ei itse ota kuvia.',
    speed: 'Drooni lentää ajastimeen sopivalla nopeudella {{speed}}/s: noin {{duration}}.',
  },
  takeOff: {
    set: 'Aseta lähtöpaikka',
    move: 'Siirrä lähtöpaikkaa',
    question: 'Mistä nouset ilmaan?',
    hint: 'Siirrä karttaa, kunnes ristikko on paikan kohdalla.',
  },
  terrain: {
    title: 'Maasto',
    hint: 'Aseta lähtöpaikka, niin näet turvavälin mäkiin ja puihin.',
    loading: 'Luetaan maastoa…',
    follow: 'Seuraa maastoa',
    followHint: 'Nouse ja laske maanpinnan mukana',
    profile: 'Noususta laskuun, {{distance}}',
    route: 'Reitti',
    trees: 'Puusto',
    ground: 'Maa',
    clearance: 'Pienin turvaväli',
    overTreetops: 'Latvojen yllä',
    maxHeight: 'Suurin korkeus',
    overGround: 'Maanpinnasta',
    tooLow: {
      level: 'Törmäysvaara. Seuraa maastoa, lennä korkeammalla tai nouse korkeammalta paikalta.',
      following: 'Törmäysvaara. Lennä korkeammalla.',
    },
    tooHigh: 'Osa reitistä on yli {{height}} maanpinnasta. Seuraa maastoa tai lennä matalammalla.',
    gaps: 'Osa reitistä on maastotason ulkopuolella, eikä sitä ole tarkistettu.',
    takeOffWarning:
      'Korkeudet pätevät vain tästä lähtöpaikasta, eikä niissä ole mastoja eikä johtoja. Aseta paluukorkeudeksi {{height}}.',
    notDownloaded:
      'Reitin korkeustietoja ei ole tässä puhelimessa. Yhdistä verkkoon ja lataa tilan kartta offline-käyttöön.',
    altitudeLimit:
      'Aseta droonin korkeusrajaksi vähintään {{height}}, tai se voi lakata nousemasta ja osua puihin. Jos rajaa ei voi nostaa, nouse korkeammalta paikalta.',
    shareAnyway: 'Jaa silti',
    hazardTitle: 'Tarkista ennen lentoa',
  },
  imagery: {
    before: 'Ennen',
    after: 'Jälkeen',
    hint: 'Vaihtaa lennon kuvan ja aiempien kuvien välillä',
    showLatest: 'Näytä uusimmat lennot',
  },
} as const;
