import { Router } from 'express';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';
import { isRedisConnected } from '../redis/redis';

export function createHealthRouter({
  database,
  redis,
}: Pick<Dependencies, 'database' | 'redis'>): Router {
  const router = Router();
  // The status is 200 without Redis, because sign-in and sync still work.
  router.get('/health', async (_request, response) => {
    await sql`SELECT 1`.execute(database);
    response.json({ status: isRedisConnected(redis) ? 'ok' : 'redis_unavailable' });
  });
  return router;
}
