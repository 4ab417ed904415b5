export default {
  area: {
    title: 'Flygområde',
    source: 'Val av område',
    next: 'Nästa',
    tapCompartments: 'Tryck på de avdelningar som ska flygas över.',
    draw: 'Rita',
    compartments: 'Avdelningar',
    property: 'Fastighet',
    newFlight: 'Ny flygning',
    openFlight: 'Öppna flygning',
  },
  export: {
    share: 'Dela ruttfil',
    sharePart: 'Dela fil {{part}}',
    heightWarning:
      'Drönaren håller sin höjd över startplatsen. Starta från hög mark, och kontrollera rutten och returhöjden innan du flyger.',
    controllerApp: 'Styrapp',
    aircraft: 'Drönare',
    instructionsTitle: 'Så läser du in rutten',
    splitFlight: 'Flygningen är för lång för ett uppdrag i {{format}}. Flyg dess {{fileCount}} filer i ordning.',
    instructions: {
      djiPilot: 'Kopiera filen till handkontrollen. Öppna Flight Route i DJI Pilot 2 och tryck på Import Route.',
      litchi:
        'Välj Missions och sedan Import i Litchi Mission Hub. Ställ in ruttläget Straight Lines och slutåtgärden Return to Home.',
      qGroundControl:
        'Öppna Plan i QGroundControl, sedan File och Open. Flytta startpunkten dit du står och ladda upp.',
    },
  },
  plan: {
    photos: 'Bilder',
    photoInterval: 'En per {{length}}',
    flightTime: 'Flygtid',
    speed: 'Vid {{length}}/s',
    lineSpacing: '{{length}} mellan stråken',
    batteries: 'Batterier',
    batteryDuration: '{{duration}} vardera',
    treetopOverlap: 'Överlapp i topp',
    frontAndSide: 'Längs och sida',
    clearance: 'Marginal',
    overTrees: 'Över {{height}} höga träd',
    title: 'Flygplanering',
    showPath: 'Rutt på kartan',
    edit: 'Ändra plan',
    flyAgain: 'Flyg igen',
  },
  planner: {
    defaultName: 'Flygning {{date}}',
    saveAndExport: 'Spara, exportera',
    altitudeHint: 'Över startplatsen.',
    altitudeRange: {
      metric: 'Flyghöjden måste vara mellan 30 och 120 m.',
      imperial: 'Flyghöjden måste vara mellan 99 och 393 ft.',
    },
  },
  preview: {
    withPath: 'Flygrutt över området, norr uppåt',
    withoutPath: 'Flygområde, norr uppåt',
    invalidSettings: 'Rutten kräver giltiga inställningar',
    lineCount_one: '{{count, number}} fotostråk, med start vid punkten',
    lineCount_other: '{{count, number}} fotostråk, med start vid punkten',
  },
} as const;
