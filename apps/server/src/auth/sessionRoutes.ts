import { setPasswordRequestSchema } from '@inventory/core';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../http/parseInput';
import { getSession } from './authentication';
import { setPassword } from './passwordService';
import { deleteOtherSessions, deleteSession } from './sessionRepository';

/** The routes that revoke sessions. Setting a password revokes all but the current one. */
export function createSessionRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();
  router.delete('/sessions/current', async (request, response) => {
    await deleteSession(database, getSession(request).tokenHash);
    response.sendStatus(204);
  });
  router.delete('/sessions/others', async (request, response) => {
    await deleteOtherSessions(database, getSession(request));
    response.sendStatus(204);
  });
  router.put('/account/password', async (request, response) => {
    const body = parseInput(setPasswordRequestSchema, request.body);
    await setPassword(dependencies, getSession(request), body);
    response.sendStatus(204);
  });
  return router;
}
