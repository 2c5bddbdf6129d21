import { Router } from 'express';
import { getAuthenticatedUserId } from '../auth/authentication';
import type { Dependencies } from '../dependencies';
import { deleteAccount } from './accountDeletionService';

export function createAccountRouter(dependencies: Dependencies): Router {
  const router = Router();
  router.delete('/account', async (request, response) => {
    await deleteAccount(dependencies, getAuthenticatedUserId(request));
    response.sendStatus(204);
  });
  return router;
}
