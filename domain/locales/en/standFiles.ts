export default {
  swappedAxes: 'The file gives north before east. Its coordinates were swapped to fit the coordinate system.',
  oldSpreadsheet: 'Save the spreadsheet as XLSX, ODS or CSV and import that.',
  notZipped: 'Put all the files of the MapInfo table or the geodatabase in one zip archive and import that.',
  openTrack: 'The track ends {{distanceM, number}} m from its start, so it is not a boundary.',
  omittedPlanData:
    'Left out: the original inventory, the ten-year forecast, biomass, drainage, and work that is already done.',
  omittedStrata_one:
    'Left out: {{count, number}} stratum of undergrowth or retention trees, which its stand’s volume does not include.',
  omittedStrata_other:
    'Left out: {{count, number}} strata of undergrowth or retention trees, which their stands’ volumes do not include.',
} as const;
