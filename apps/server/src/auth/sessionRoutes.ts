import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getSession } from './authentication';
import { deleteOtherSessions, deleteSession } from './sessionRepository';

export function createSessionRouter({ database }: Dependencies): Router {
  const router = Router();
  router.delete('/sessions/current', async (request, response) => {
    await deleteSession(database, getSession(request).tokenHash);
    response.sendStatus(204);
  });
  router.delete('/sessions/others', async (request, response) => {
    await deleteOtherSessions(database, getSession(request));
    response.sendStatus(204);
  });
  return router;
}
