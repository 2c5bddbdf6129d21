import type { Selectable } from 'kysely';
import type { Database } from '../database/database';
import type { GmailTables } from './gmailTables';

type Revocation = Selectable<GmailTables['gmailRevocations']>;

export async function insertRevocation(database: Database, encryptedGrant: Buffer): Promise<void> {
  await database.insertInto('gmailRevocations').values({ encryptedGrant }).execute();
}

export function listRevocations(database: Database): Promise<Revocation[]> {
  return database.selectFrom('gmailRevocations').select(['id', 'encryptedGrant']).execute();
}

export async function deleteRevocation(database: Database, revocationId: string): Promise<void> {
  await database.deleteFrom('gmailRevocations').where('id', '=', revocationId).execute();
}
