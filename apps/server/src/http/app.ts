import { MAX_JSON_REQUEST_BYTES } from '@inventory/core';
import compression from 'compression';
import express, { type Express } from 'express';
import { createAuthenticationMiddleware } from '../auth/authentication';
import type { Dependencies } from '../dependencies';
import { ApiError } from './apiError';
import { createErrorHandler } from './errorHandler';
import { createRequestLogger } from './requestLogger';
import { AUTHENTICATED_ROUTERS, PUBLIC_ROUTERS } from './routers';
import { SECURITY_HEADERS } from './securityHeaders';

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxies);
  // Phones never revalidate a response, so hashing each body would be wasted work.
  app.set('etag', false);

  app.use(createRequestLogger(logger), SECURITY_HEADERS, compression());
  app.use(express.json({ limit: MAX_JSON_REQUEST_BYTES }));
  app.use(PUBLIC_ROUTERS.map((createRouter) => createRouter(dependencies)));
  app.use(createAuthenticationMiddleware(dependencies));
  app.use(AUTHENTICATED_ROUTERS.map((createRouter) => createRouter(dependencies)));
  app.use(({ method, path }) => {
    throw new ApiError('not_found', `Route not found: method=${method}, path=${path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
