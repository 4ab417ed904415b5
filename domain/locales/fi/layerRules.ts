export default {
  file: {
    damaged: 'Tiedosto on katkennut tai vioittunut. Lataa tai vie se uudelleen.',
    colorImage:
      'Tiedosto on värikuva eikä korkeusaineisto. Puuston pituus tarvitsee yksikanavaisen GeoTIFFin, jossa pituudet ovat metreinä.',
    compression: 'TIFF-pakkausta {{compression}} ei tueta. Tallenna tiedosto Deflate-pakkauksella.',
    dataType: 'Tiedoston tietotyyppiä ei tueta. Tallenna se Byte- tai Float32-muodossa.',
    blockTooLarge: 'Tiedosto on pakattu yli 256 Mt:n paloina. Tallenna se tiilitettynä GeoTIFFinä.',
    tooManyPixels: 'Rasterissa voi olla enintään 4 miljardia pikseliä ja sivulla miljoona. Jaa se karttalehtiin.',
    coordinateMismatch:
      'Tiedoston koordinaatit eivät sovi sen koordinaatistoon. Aseta oikea koordinaatisto paikkatieto-ohjelmassa.',
    unknownCoordinateSystem:
      'Tiedoston koordinaatisto on paikallinen tai tuntematon. Aseta yleinen koordinaatisto paikkatieto-ohjelmassa.',
    antimeridian: 'Rasteri ylittää 180. pituuspiirin. Jaa se siitä ja lisää molemmat osat.',
    pixelsTooSmall: 'Tiedoston pikselit ovat alle 1 cm:n levyisiä. Tarkista koordinaatisto tai suurenna pikselikokoa.',
    notGeoreferenced:
      'Tiedostosta puuttuu koordinaatisto tai sijainti. Vie se paikkatieto-ohjelmasta GeoTIFFinä, jossa on molemmat.',
    colorSpace: 'Tiedoston väriavaruutta ei tueta. Tallenna se RGB-muodossa.',
    tooManyTiles: 'Karttatasossa voi olla enintään 2 miljoonaa karttaruutua. Jaa tiedosto karttalehtiin ja lisää ne.',
    diskFull: 'Palvelimella on liian vähän levytilaa tälle karttatasolle.',
    emptyArchive: 'Tiedostossa ei ole karttaruutuja.',
    emptyRaster: 'Tiedoston kaikki pikselit ovat tyhjiä.',
    unknownFormat: 'Tiedosto ei ole GeoTIFF-, MBTiles- tai PMTiles-tiedosto.',
    notHeights:
      'Tiedostossa on kuvia tai karttaruutuja, ei pituuksia. Puuston pituus tarvitsee latvusmallin GeoTIFFinä.',
    bareImage: 'PNG- tai JPEG-kuvassa ei ole koordinaatistoa. Vie kartta GeoTIFFinä.',
    unknownDatabase: 'Tietokanta ei ole MBTiles-tiedosto. Vie GeoPackage-rasteri ensin GeoTIFFiksi.',
    vectorTiles: 'Tiedostossa on vektoriruutuja. Käytä rasteriruutuja: PNG, JPEG tai WebP.',
    implausibleHeights:
      'Tiedoston suurin arvo on {{maxValue}}, joten arvot eivät ole puuston pituuksia metreinä. Käytä latvusmallia, jossa on metrit maanpinnasta.',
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
} as const;
