export default {
  photoAccess: {
    title: 'Photo access is off',
    message: 'To add photos, allow Latvus to use the camera and your photos in the phone’s settings.',
    confirm: 'Open settings',
    cancel: 'Not now',
  },
  bytes: {
    kilo: '{{value}} kB',
    mega: '{{value}} MB',
    giga: '{{value}} GB',
  },
  errors: {
    connectionFailed: 'Cannot reach the server. Check your connection and try again.',
    payloadTooLarge: 'This is larger than the server accepts.',
    unexpectedReply: 'The server gave an unexpected answer ({{status}}). Try again later.',
    unknown: 'Something went wrong. Please try again.',
    sessionExpired: 'Your session has ended. Please sign in again.',
    writeFailed: 'Could not save on this phone. Free some storage space and try again.',
    newerStorage: 'The data on this phone was saved by a newer version of Latvus. Update the app to open it.',
    photoMissing: 'This photo has not been uploaded yet.',
    photoTooLarge: 'A photo can be at most {{maxMegabytes}} MB.',
    documentTooLarge: 'This document is too large for the phone to print. Make it from fewer records.',
  },
  track: {
    locationDisabled: 'Location is switched off on this phone. Switch it on to walk a track.',
    notificationTitle: 'Recording your track',
    notificationBody: 'Open Latvus to finish it.',
  },
} as const;
