import {
  codeSignInRequestSchema,
  passwordSignInRequestSchema,
  sendCodeRequestSchema,
} from '@inventory/core';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getClientNetwork } from '../http/clientNetwork';
import { parseInput } from '../http/parseInput';
import { sendCode } from './challengeService';
import { signInWithCode } from './codeSignInService';
import { signInWithPassword } from './passwordService';

export function createSignInRouter(dependencies: Dependencies): Router {
  const router = Router();
  router.use('/auth', async (request, _response, next) => {
    await dependencies.rateLimiter.consumePoint('authRequestsPerIp', getClientNetwork(request));
    next();
  });
  router.post('/auth/codes', async (request, response) => {
    const body = parseInput(sendCodeRequestSchema, request.body);
    response.json(await sendCode(dependencies, body));
  });
  router.post('/auth/code-sign-in', async (request, response) => {
    const body = parseInput(codeSignInRequestSchema, request.body);
    response.json(await signInWithCode(dependencies, body));
  });
  router.post('/auth/password-sign-in', async (request, response) => {
    const body = parseInput(passwordSignInRequestSchema, request.body);
    response.json(await signInWithPassword(dependencies, body));
  });
  return router;
}
