export default {
  file: {
    damaged: 'Tiedosto on katkennut tai vioittunut. Lataa tai vie se uudelleen.',
    colorImage:
      'Tiedosto on värikuva eikä korkeusaineisto. Puuston pituus tarvitsee yksikanavaisen GeoTIFFin, jossa pituudet ovat metreinä.',
    compression: 'TIFF-pakkausta {{compression}} ei tueta. Tallenna tiedosto Deflate-pakkauksella.',
    dataType: 'Tiedoston tietotyyppiä ei tueta. Tallenna se Byte- tai Float32-muodossa.',
    blockTooLarge: 'Tiedosto on pakattu yli 256 Mt:n paloina. Tallenna se tiilitettynä GeoTIFFinä.',
    tooManyPixels: 'Rasterissa voi olla enintään 4 miljardia pikseliä ja sivulla miljoona. Jaa se karttalehtiin.',
    coordinateMismatch: 'Tiedoston koordinaatit eivät sovi sen koordinaatistoon. Mitä koordinaatistoa se käyttää?',
    unknownCoordinateSystem:
      'Tiedoston koordinaatisto on paikallinen tai tuntematon. Mitä yleistä koordinaatistoa se käyttää?',
    antimeridian: 'Rasteri ylittää 180. pituuspiirin. Jaa se siitä ja lisää molemmat osat.',
    pixelsTooSmall: 'Tiedoston pikselit ovat alle 1 cm:n levyisiä. Tarkista koordinaatisto tai suurenna pikselikokoa.',
    notGeoreferenced:
      'Tiedostossa ei ole koordinaatistoa eikä sijaintia. Valitse se yhdessä sijaintitiedoston (.tfw tai .j2w) kanssa.',
    colorSpace: 'Tiedoston väriavaruutta ei tueta. Tallenna se RGB-muodossa.',
    tooManyTiles: 'Karttatasossa voi olla enintään 2 miljoonaa karttaruutua. Jaa tiedosto karttalehtiin ja lisää ne.',
    diskFull: 'Palvelimella on liian vähän levytilaa tälle karttatasolle.',
    emptyArchive: 'Tiedostossa ei ole karttaruutuja.',
    emptyRaster: 'Tiedoston kaikki pikselit ovat tyhjiä.',
    unknownFormat: 'Tiedosto ei ole GeoTIFF-, JPEG 2000-, GeoPackage-, MBTiles-, PMTiles-, LAS- tai LAZ-tiedosto.',
    notHeights:
      'Tiedostossa on kuvia tai karttaruutuja, ei pituuksia. Puuston pituus tarvitsee laserkeilausaineiston tai latvusmallin GeoTIFFinä.',
    bareImage:
      'PNG- tai JPEG-kuvassa ei ole koordinaatistoa eikä sijaintia. Valitse se yhdessä sijaintitiedoston (.pgw tai .jgw) kanssa.',
    unknownDatabase: 'Tietokanta ei ole MBTiles- eikä GeoPackage-tiedosto.',
    vectorTiles:
      'Näitä vektoriruutuja ei voi piirtää. Vektoritaustakartan on oltava Protomapsin version 4 PMTiles-tiedosto.',
    implausibleHeights:
      'Tiedoston arvot ovat jopa {{maxValue, number}}, mikä on liikaa puuston pituudeksi metreinä. Mikä on niiden yksikkö?',
    missingCoordinateSystem: 'Tiedosto ei kerro koordinaatistoaan. Mitä koordinaatistoa se käyttää?',
    worldFile: 'Sijaintitiedostossa on oltava kuusi lukua, kukin omalla rivillään.',
    rasterCount:
      'Tiedostossa on {{rasterCount}} sijainnillista rasteria, ja karttataso tehdään yhdestä. Pura tai vie ne ja valitse kaikki tiedostot kerralla.',
    encrypted: 'Arkisto on suojattu salasanalla. Pura se ensin.',
    jpeg2000Variant:
      'JPEG 2000 -tiedoston on oltava harmaasävy- tai RGB-kuva, alle 2 Gt ja tiilitetty, jos se on yli 64 megapikseliä. Vie tämä GeoTIFFiksi.',
    vectorKind: 'Tiedosto on vektorikartta eikä ilmakuva. Lisää se taustakartaksi.',
    coordinatesInFeet:
      'Tiedoston koordinaatit ovat jalkoina, eikä se kerro pituuksien yksikköä. Mikä on niiden yksikkö?',
    zeroIsNoData:
      'Tiedosto merkitsee arvon 0 puuttuvaksi. Jos 0 on avointa maata, sen pois jättäminen nostaa keskipituuksia liikaa. Mitä 0 tarkoittaa?',
    terrain:
      'Tämä on maaston korkeusmalli tai pintamalli: sen arvot ovat {{minValue, number}}–{{maxValue, number}} eivätkä lähelläkään nollaa. Puuston pituus tarvitsee maanpinnasta mitatun latvusmallin.',
    possibleTerrain:
      'Arvot muuttuvat tasaisesti välillä {{minValue, number}}–{{maxValue, number}} kuin maasto eivätkä kuin puusto. Ovatko ne puuston pituuksia maanpinnasta?',
    inFile: '{{fileName}}: {{reason}}',
    noPoints: 'Tiedostossa ei ole pisteitä.',
    noGroundPoints:
      'Tiedoston pisteitä ei ole luokiteltu maanpinnaksi, joten puuston pituutta ei voi mitata. Pyydä toimittajalta luokiteltu aineisto.',
    lazVariant: 'LAZ-tiedostossa on aaltomuotodataa tai hyvin vanha pakkaus. Muunna se ensin LAS-muotoon.',
    notLaserScan: 'Tämä ei ole LAS- tai LAZ-tiedosto. Lataa se uudelleen tai jätä se pois.',
    scanKind: 'Tämä on laserkeilausaineisto. Lisää se puuston pituuden karttatasoksi.',
    scanInDegrees:
      'Pisteiden koordinaatit ovat asteina. Pyydä aineisto kansallisessa tasokoordinaatistossa tai UTM:ssä.',
    mixedSystems:
      'Sen koordinaatisto tai korkeusyksikkö poikkeaa muista tiedostoista. Lisää se omaksi karttatasokseen.',
    scanTooWide:
      'Tiedostot ovat liian kaukana toisistaan yhdelle karttatasolle. Lisää kukin enintään noin 50 km leveä alue erikseen.',
    timeout: 'Tiedoston lukeminen kesti liian kauan. Yritä myöhemmin uudelleen tai jaa se pienemmiksi tiedostoiksi.',
    quotaExceeded:
      'Tiimin tallennustila ({{quotaGibibytes}} Gt) ei riitä. Poista vanhoja lentoja tai karttatasoja tai pyydä lisää tilaa palvelimen ylläpitäjältä.',
  },
  serverFailure: 'Palvelin ei pystynyt käsittelemään tiedostoa. Yritä myöhemmin uudelleen.',
  notFound: 'Tämä karttataso on korvattu tai poistettu.',
  sharedLayer: 'Vain palvelimen ylläpitäjä voi muuttaa yhteistä karttatasoa.',
  missionLayer: 'Ortokuva kuuluu lentoonsa. Poista lento, niin ortokuva poistuu.',
  kindMismatch: 'Karttatason voi korvata vain samantyyppisellä tasolla.',
  fileTooLarge: 'Karttatason tiedosto voi olla enintään 4 Gt. Jaa se karttalehtiin ja lisää ne.',
  invalidKind: 'Tyypin on oltava basemap, satellite tai treeHeight.',
  invalidDate: 'Kirjoita päivämäärä muodossa 15.6.2024 tai 2024-06-15.',
  futureDate: 'Päivämäärä ei voi olla tulevaisuudessa.',
  missingScanDate: 'Puuston pituuden karttataso tarvitsee keilauspäivän.',
  attribution: 'Lähdemaininta',
  invalidCrs: 'Kirjoita koordinaatiston EPSG-koodi, esimerkiksi 3067.',
  uploadExpired: 'Tiedosto ei ole enää palvelimella. Napauta Korvaa ja lähetä se uudelleen.',
  sourceUnavailable: 'Tämän karttatason karttapalvelu ei vastaa. Yritä myöhemmin uudelleen.',
  processing: 'Karttatasoa korvataan parhaillaan. Muuta sitä, kun uusi versio on valmis.',
  canopyNotRegistered:
    'Uusin keilaus tai lento ei osu kohdakkain edellisen kanssa: liian pieni osa metsästä on molemmissa samanlainen, kuten kovan myrskyn jälkeen. Sieltä ei ehdoteta tuhoja, joten tarkista alue itse.',
  propertyNotFound: 'Tilaa ei löytynyt.',
  partExpired: 'Palvelimella ei enää ole kaikkia keilauksen tiedostoja. Lähetä ne uudelleen.',
} as const;
