export default {
  recordNotFound: 'The record was not found.',
  propertyNotFound: 'The property was not found.',
  propertyChanged: 'A record cannot be moved to another property.',
  databaseRestored: 'The server has been restored from a backup. Sync again.',
  appTooOld: 'Update Latvus to go on syncing.',
  pushTooLarge: 'These changes affect too much data at once. Send fewer changes at a time.',
  tooComplex:
    'The server could not process this in time. Use shapes with fewer points, or make fewer changes at a time.',
} as const;
