import { setPasswordRequestSchema } from '@inventory/core';
import { Router } from 'express';
import { getAuthenticatedUserId, getSession } from '../auth/authentication';
import { setPassword } from '../auth/passwordService';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../http/parseInput';
import { deleteAccount } from './accountDeletionService';
import { regenerateForwardingAddress } from './accountService';

export function createAccountRouter(dependencies: Dependencies): Router {
  const router = Router();
  router.put('/account/password', async (request, response) => {
    const body = parseInput(setPasswordRequestSchema, request.body);
    await setPassword(dependencies, getSession(request), body);
    response.sendStatus(204);
  });
  router.post('/account/forwarding-address', async (request, response) => {
    await regenerateForwardingAddress(dependencies, getAuthenticatedUserId(request));
    response.sendStatus(204);
  });
  router.delete('/account', async (request, response) => {
    await deleteAccount(dependencies, getAuthenticatedUserId(request));
    response.sendStatus(204);
  });
  return router;
}
