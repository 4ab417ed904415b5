export default {
  recordNotFound: 'The record was not found.',
  propertyNotFound: 'The property was not found.',
  propertyChanged: 'A record cannot be moved to another property.',
  databaseRestored: 'The server has been restored from a backup. Sync again.',
  appTooOld: 'Update Latvus to go on syncing.',
} as const;
