export default {
  area: {
    title: 'Flight area',
    source: 'Area source',
    next: 'Next',
    tapCompartments: 'Tap the compartments to fly over.',
    draw: 'Draw',
    compartments: 'Compartments',
    property: 'Property',
    newFlight: 'New flight',
    openFlight: 'Open flight',
  },
  export: {
    share: 'Share waypoint file',
    sharePart: 'Share file {{part}}',
    heightWarning:
      'The drone keeps its height above the take-off point. Take off from high ground, and check the route and the return height before you fly.',
    controllerApp: 'Controller app',
    aircraft: 'Aircraft',
    instructionsTitle: 'How to load it',
    splitFlight: 'This flight is too long for one {{format}} mission. Fly its {{fileCount}} files in order.',
    instructions: {
      djiPilot: 'Copy the file to the controller. In DJI Pilot 2, open Flight Route and tap Import Route.',
      litchi:
        'In Litchi Mission Hub, choose Missions, then Import. Set the path mode to Straight Lines and the finish action to Return to Home.',
      qGroundControl:
        'In QGroundControl, open Plan, then File and Open. Move the launch point to where you stand, and upload.',
    },
  },
  plan: {
    photos: 'Photos',
    photoInterval: 'One every {{length}}',
    flightTime: 'Flight time',
    speed: 'At {{length}}/s',
    lineSpacing: 'Lines {{length}} apart',
    batteries: 'Batteries',
    batteryDuration: '{{duration}} each',
    treetopOverlap: 'Treetop overlap',
    frontAndSide: 'Front and side',
    clearance: 'Clearance',
    overTrees: 'Over {{height}} trees',
    title: 'Flight plan',
    showPath: 'Path on map',
    edit: 'Edit plan',
    flyAgain: 'Fly again',
  },
  planner: {
    defaultName: 'Flight {{date}}',
    saveAndExport: 'Save and export',
    altitudeHint: 'Above the take-off point.',
    altitudeRange: {
      metric: 'Altitude must be between 30 and 120 m.',
      imperial: 'Altitude must be between 99 and 393 ft.',
    },
  },
  preview: {
    withPath: 'Flight path over the area, north up',
    withoutPath: 'Flight area, north up',
    invalidSettings: 'The path needs valid settings',
    lineCount_one: '{{count, number}} photo line, starting at the dot',
    lineCount_other: '{{count, number}} photo lines, starting at the dot',
  },
} as const;
