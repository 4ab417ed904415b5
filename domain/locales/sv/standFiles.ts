export default {
  swappedAxes: 'Filen anger nord före öst. Koordinaterna har bytt plats för att passa koordinatsystemet.',
  oldSpreadsheet: 'Spara kalkylbladet som XLSX, ODS eller CSV och importera det.',
  notZipped: 'Packa MapInfo-tabellens eller geodatabasens alla filer i ett zip-arkiv och importera det.',
  openTrack: 'Spåret slutar {{distanceM, number}} m från sin start och är därför ingen gräns.',
  omittedPlanData:
    'Utelämnas: den ursprungliga inventeringen, tioårsprognosen, biomassa, dikning och redan utfört arbete.',
  omittedStrata_one:
    'Utelämnas: {{count, number}} trädskikt med underväxt eller hänsynsträd, som inte ingår i avdelningens volym.',
  omittedStrata_other:
    'Utelämnas: {{count, number}} trädskikt med underväxt eller hänsynsträd, som inte ingår i avdelningarnas volym.',
} as const;
