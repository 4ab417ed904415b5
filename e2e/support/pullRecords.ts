import type { Account } from './appActions.ts';

/** The server's undeleted records of `entityName`. */
export async function pullRecords(account: Account, entityName: string) {
  const { records } = await account.pullAll();
  return records.filter(({ entity, record }) => entity === entityName && !record.deleted).map(({ record }) => record);
}
