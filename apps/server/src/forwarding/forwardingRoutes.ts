import { Router } from 'express';
import { getAuthenticatedUserId } from '../auth/authentication';
import {
  dismissForwardingConfirmation,
  regenerateForwardingAddress,
  type ForwardingDependencies,
} from './forwardingService';

export function createForwardingRouter(dependencies: ForwardingDependencies): Router {
  const router = Router();
  router.post('/account/forwarding-address', async (request, response) => {
    await regenerateForwardingAddress(dependencies, getAuthenticatedUserId(request));
    response.sendStatus(204);
  });
  router.delete('/account/forwarding-confirmation', async (request, response) => {
    await dismissForwardingConfirmation(dependencies, getAuthenticatedUserId(request));
    response.sendStatus(204);
  });
  return router;
}
