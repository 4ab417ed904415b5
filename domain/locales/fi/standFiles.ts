export default {
  swappedAxes:
    'Tiedostossa pohjoiskoordinaatti on ennen itäkoordinaattia. Koordinaatit vaihdettiin koordinaatistoon sopiviksi.',
  oldSpreadsheet: 'Tallenna taulukko XLSX-, ODS- tai CSV-muodossa ja tuo se.',
  notZipped: 'Pakkaa MapInfo-taulun tai geotietokannan kaikki tiedostot yhteen zip-pakettiin ja tuo se.',
  openTrack: 'Jälki päättyy {{distanceM, number}} metrin päähän alustaan, joten se ei ole raja.',
  omittedPlanData:
    'Pois jätetään alkuperäinen inventointi, kymmenen vuoden ennuste, biomassa, ojitustiedot ja jo tehdyt työt.',
  omittedStrata_one:
    'Pois jätetään {{count, number}} alikasvos- tai säästöpuuosite, joka ei sisälly kuvion tilavuuteen.',
  omittedStrata_other:
    'Pois jätetään {{count, number}} alikasvos- tai säästöpuuositetta, jotka eivät sisälly kuvioiden tilavuuteen.',
} as const;
