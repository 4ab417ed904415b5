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
    start: 'Start',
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
    sharedPart: 'Fil {{part}} delad',
  },
  plan: {
    photos: 'Foton',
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
  djiFly: {
    notFlown:
      'För Mini 4 Pro, Air 3 och Mavic 3. Filtypen har inte provflugits: kontrollera rutten och håll drönaren inom synhåll.',
    placeholder: '1. Spara en valfri waypointflygning i DJI Fly och stäng appen.',
    locate:
      '2. Hitta dess fil i den senaste mappen i Android/data/dji.go.v5/files/waypoint, från en dator via USB. På iPhone öppnar du Filer, DJI Fly, wayline_mission.',
    replace: '3. Ersätt filen med den här, under samma namn. Öppna flygningen i DJI Fly, men spara den inte igen.',
    timer:
      '4. Ställ in returhöjden och välj Timed Shot med {{periodS}} s och 12 MP. Tryck på avtryckaren vid första fotostråket och igen efter det sista. Filen tar inga foton själv.',
    speed: 'Drönaren flyger i {{speed}}/s för att passa timern: cirka {{duration}}.',
  },
  takeOff: {
    set: 'Ange startplats',
    move: 'Flytta startplatsen',
    question: 'Var startar du?',
    hint: 'Flytta kartan tills hårkorset är på platsen.',
  },
  terrain: {
    title: 'Terräng',
    hint: 'Ange startplatsen för att se marginalen över kullar och träd.',
    loading: 'Läser terrängen…',
    follow: 'Följ terrängen',
    followHint: 'Stig och sjunk med marken',
    profile: 'Från start till landning, {{distance}}',
    route: 'Rutt',
    trees: 'Träd',
    ground: 'Mark',
    clearance: 'Minsta marginal',
    overTreetops: 'Över trädtopparna',
    maxHeight: 'Största höjd',
    overGround: 'Över marken',
    tooLow: {
      level: 'Risk för kollision. Följ terrängen, flyg högre eller starta från högre mark.',
      following: 'Risk för kollision. Flyg högre.',
    },
    tooHigh: 'En del av rutten går mer än {{height}} över marken. Följ terrängen eller flyg lägre.',
    gaps: 'En del av rutten ligger utanför terränglagret och har inte kontrollerats.',
    takeOffWarning:
      'Höjderna gäller bara från den här startplatsen och omfattar inte master och ledningar. Ställ in returhöjden på {{height}}.',
    notDownloaded:
      'Ruttens höjddata finns inte i telefonen. Anslut till ett nätverk och ladda ned fastighetens karta för offlinebruk.',
    altitudeLimit:
      'Ställ in drönarens höjdgräns på minst {{height}}, annars kan den sluta stiga och träffa träden. Om gränsen inte kan höjas, starta från högre mark.',
    shareAnyway: 'Dela ändå',
    hazardTitle: 'Kontrollera före flygningen',
  },
  imagery: {
    before: 'Före',
    after: 'Efter',
    hint: 'Växlar mellan flygningen och tidigare bilder',
    showLatest: 'Visa de senaste flygningarna',
  },
} as const;
