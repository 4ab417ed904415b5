/** Returns the function that restores the backup. */
export function createBackup({ context: { repositories } }) {
  const rollBack = repositories.createSavepoint();
  return () => {
    rollBack();
    repositories.getDatabaseEpoch = async () => 'restored';
  };
}
