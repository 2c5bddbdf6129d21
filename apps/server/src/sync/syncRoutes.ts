import { pullRequestSchema, pushRequestSchema } from '@inventory/core';
import { Router } from 'express';
import { getAuthenticatedUserId, getSession } from '../auth/authentication';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../http/parseInput';
import { pullChanges } from './pullService';
import { pushMutations } from './pushService';

export function createSyncRouter(dependencies: Dependencies): Router {
  const router = Router();
  router.post('/sync/push', async (request, response) => {
    const body = parseInput(pushRequestSchema, request.body);
    response.json(await pushMutations(dependencies, getAuthenticatedUserId(request), body));
  });
  router.post('/sync/pull', async (request, response) => {
    const body = parseInput(pullRequestSchema, request.body);
    response.json(await pullChanges(dependencies, getSession(request), body));
  });
  return router;
}
