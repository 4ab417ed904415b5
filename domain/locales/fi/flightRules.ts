export default {
  warnings: {
    nearTreetops: 'Törmäysvaara: drooni lentää lähellä latvoja. Lennä korkeammalla.',
    belowTreetops: 'Törmäysvaara: drooni lentää latvojen alapuolella. Lennä korkeammalla.',
    lowTreetopOverlap:
      'Sulkeutuneen metsän kuvat eivät ehkä kohdistu, jos pituuspeitto latvoissa on alle {{frontPct}} % tai sivupeitto alle {{sidePct}} %. Lennä korkeammalla tai lisää peittoa.',
    tooFewPhotos_one:
      'Lennolla otetaan {{count, number}} kuva, ja ortokuva tarvitsee vähintään {{minCount}}. Laajenna aluetta tai lisää peittoa.',
    tooFewPhotos_other:
      'Lennolla otetaan {{count, number}} kuvaa, ja ortokuva tarvitsee vähintään {{minCount}}. Laajenna aluetta tai lisää peittoa.',
    tooManyPhotos:
      'Yhteen lentoon voi tuoda enintään {{maxCount, number}} kuvaa. Lennä korkeammalla tai jaa alue useaan lentoon.',
    cameraTooSlow:
      'Kuva tarvitaan {{periodS}} s:n välein, ja moni kamera tarvitsee {{minPeriodS}} s. Lennä korkeammalla tai pienennä pituuspeittoa.',
  },
  areaTooLarge: 'Yksi lento voi kattaa enintään {{maxAreaHa}} ha. Valitse pienempi alue.',
  tooManyWaypoints: 'Lento vaatii liian monta käännöstä. Lennä korkeammalla tai valitse yksinkertaisempi alue.',
  filePart: '{{number}} ({{totalCount}})',
  location: {
    missing: 'Kuvassa ei ole GPS-sijaintia.',
    zeroed: 'Kuvan GPS-sijainti on tyhjä: droonilla ei ollut paikannusta, tai puhelin piilotti sijainnin.',
    outOfRange: 'Kuvan GPS-sijainti ei ole maapallolla.',
  },
  photo: {
    damaged: 'Kuva on katkennut tai vioittunut. Kopioi se uudelleen droonin muistikortilta.',
    notJpeg: 'Tiedosto ei ole JPEG-kuva.',
    tooManyPixels: 'Kuva on suurempi kuin {{maxMegapixels}} megapikseliä.',
  },
  scatteredPositions:
    'Kuvien GPS-sijainnit ovat väärin tai liian kaukana toisistaan ollakseen yhdeltä lennolta. Tuo kunkin lennon kuvat omaan lentoonsa.',
  quality: {
    tooFewMatches:
      'Liian harvassa kuvassa on yhteisiä yksityiskohtia, mikä on tavallista sulkeutuneen latvuston, veden ja lumen yllä. Lennä uudelleen tyynellä 110–120 m:n korkeudessa, kamera suoraan alas, 85 %:n pituuspeitolla ja 75 %:n sivupeitolla.',
    inconsistentGeometry:
      'Kuvat limittyvät mutta eivät sovi yhteen. Syynä on nopea lento, kameran tärinä tai puiden huojunta. Lennä uudelleen hitaammin, tyynellä ja 110–120 m:n korkeudessa.',
    inconsistentGps:
      'Kuvien GPS-sijainnit eivät vastaa kuvien sisältöä. Odota hyvää paikannusta ennen nousua, suuntaa kamera suoraan alas ja tuo alkuperäiset tiedostot.',
    unreliableAltitudes:
      'Kuvat sopivat yhteen, mutta niiden korkeustiedot ryömivät tai ovat ristiriidassa kameran suunnan kanssa, joten koko kuva voi olla useita metrejä sivussa. Anna droonin lämmetä ennen nousua.',
    inaccurateGps:
      'Kuvat sopivat yhteen, mutta niiden GPS-sijainnit ovat epätarkkoja, joten koko kuva voi olla yli 10 m sivussa. Odota hyvää satelliittipaikannusta ennen nousua.',
    obliquePhotos: 'Kamera osoitti eteenpäin eikä alas. Lennä uudelleen kamera suoraan alaspäin.',
  },
  serverFailure:
    'Palvelin ei saanut käsittelyä valmiiksi. Kuvasi ovat tallessa: yritä uudelleen. Jos se ei auta, pyydä palvelimen ylläpitäjää tarkistamaan levytila ja muisti.',
  notFound: 'Lentoa ei löytynyt.',
  noOrthophoto: 'Tällä lennolla ei ole vielä ortokuvaa.',
  processing: 'Lentoa käsitellään. Sen kuvia voi muuttaa, kun käsittely on päättynyt.',
  tooManyPhotos: 'Lennossa voi olla enintään {{maxCount, number}} kuvaa. Tuo loput toiseen lentoon.',
  tooFewPhotos: 'Lento tarvitsee vähintään {{minCount}} kuvaa, joissa on GPS-sijainti. Tässä niitä on {{photoCount}}.',
  layerName: {
    approximate: 'Likimääräinen kuvamosaiikki',
    named: 'Ortokuva: {{name}}',
    unnamed: 'Ortokuva',
    uncertainPosition: 'Ortokuva, sijainti epävarma',
  },
  separateSites:
    'Kuvat ovat eri kohteista: {{mainCount, number}} yhdestä ja {{otherCount, number}} yli kilometrin päästä siitä. Säilytä vain tämän lennon kuvat.',
  noSurface: 'Tällä lennolla ei ole pintamallia.',
  worseResult: {
    quality: 'Lennon nykyisistä kuvista syntyy epätarkempi kuva. Poista kuvat, jotka eivät kuulu lentoon.',
    coverage:
      'Lennon nykyisistä kuvista syntyvästä kuvasta puuttuu osa nyt näkyvästä alueesta. Poista kuvat, jotka eivät kuulu lentoon.',
  },
  terrain: {
    routeUncovered: 'Maastotaso ei kata koko reittiä, joten drooni ei voi seurata maastoa.',
    takeOffUncovered: 'Lähtöpaikka on maastotason ulkopuolella. Siirrä sitä.',
    distantTakeOff: 'Lähtöpaikka on liian kaukana lentoalueesta. Siirrä sitä lähemmäs.',
  },
} as const;
