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
    start: 'Start',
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
    sharedPart: 'File {{part}} shared',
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
  djiFly: {
    notFlown:
      'For Mini 4 Pro, Air 3 and Mavic 3. This file type has not been test-flown: check the route, and keep the drone in sight.',
    placeholder: '1. In DJI Fly, save any waypoint flight, then close the app.',
    locate:
      '2. Find its file in the newest folder of Android/data/dji.go.v5/files/waypoint, from a computer over USB. On an iPhone, open Files, DJI Fly, wayline_mission.',
    replace:
      '3. Replace that file with this one, under the same name. Open the flight in DJI Fly, but do not save it again.',
    timer:
      '4. Set the return height, and choose Timed Shot at {{periodS}} s and 12 MP. Press the shutter at the first photo line, and again after the last. The file itself takes no photos.',
    speed: 'The drone flies at {{speed}}/s to suit the timer: about {{duration}}.',
  },
  takeOff: {
    set: 'Set take-off point',
    move: 'Move take-off point',
    question: 'Where will you take off?',
    hint: 'Move the map until the crosshair is on the spot.',
  },
  terrain: {
    title: 'Terrain',
    hint: 'Set the take-off point to check the clearance over hills and trees.',
    loading: 'Reading the terrain…',
    follow: 'Follow terrain',
    followHint: 'Climb and descend with the ground',
    profile: 'From take-off to landing, {{distance}}',
    route: 'Route',
    trees: 'Trees',
    ground: 'Ground',
    clearance: 'Least clearance',
    overTreetops: 'Above the treetops',
    maxHeight: 'Greatest height',
    overGround: 'Above the ground',
    tooLow: {
      level: 'Risk of collision. Follow the terrain, fly higher, or take off from higher ground.',
      following: 'Risk of collision. Fly higher.',
    },
    tooHigh: 'Part of the route is over {{height}} above the ground. Follow the terrain, or fly lower.',
    gaps: 'Part of the route is outside the terrain layer, and has not been checked.',
    takeOffWarning:
      'These heights hold only from this take-off point, and leave out masts and wires. Set the return height to {{height}}.',
    notDownloaded:
      'The heights of this route are not on this phone. Connect to a network, and download the property’s map for offline use.',
    altitudeLimit:
      'Set the drone’s altitude limit to at least {{height}}, or it may stop climbing and hit the trees. If it cannot be raised, take off from higher ground.',
    shareAnyway: 'Share anyway',
    hazardTitle: 'Check before you fly',
  },
  imagery: {
    before: 'Before',
    after: 'After',
    hint: 'Switches between the flight and the earlier imagery',
    showLatest: 'Show the latest flights',
  },
} as const;
