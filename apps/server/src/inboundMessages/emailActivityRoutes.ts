import type { EmailActivityResponse } from '@inventory/core';
import { Router } from 'express';
import { getAuthenticatedUserId } from '../auth/authentication';
import type { Dependencies } from '../dependencies';
import { listEmailActivity } from './emailActivityRepository';

export function createEmailActivityRouter({ database }: Pick<Dependencies, 'database'>): Router {
  const router = Router();
  router.get('/email-activity', async (request, response) => {
    const entries = await listEmailActivity(database, getAuthenticatedUserId(request));
    response.json({ entries } satisfies EmailActivityResponse);
  });
  return router;
}
