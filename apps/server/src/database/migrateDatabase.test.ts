import { sql } from 'kysely';
import { createTestStorage } from '../../test/testStorage';
import { createLogger } from '../logging/logger';
import { createDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';

let storage;
let databases;

beforeAll(async () => {
  storage = await createTestStorage();
  const config = { databaseUrl: storage.environment.DATABASE_URL, databasePoolSize: 1 };
  databases = [1, 2, 3, 4].map(() => createDatabase(config, createLogger('silent')));
});
afterAll(async () => {
  await Promise.all(databases.map((database) => database.destroy()));
  await storage.remove();
});

test('applies each migration once when several processes start on an empty database', async () => {
  await Promise.all(databases.map(migrateDatabase));

  const { rows } = await sql`SELECT name FROM kysely_migration ORDER BY name`.execute(databases[0]);
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(MIGRATIONS).sort());
});
