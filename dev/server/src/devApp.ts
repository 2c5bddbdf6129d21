import type { RequestListener } from 'node:http';
import { MAX_FILE_BYTES } from '@inventory/core';
import { recognizeText } from '@inventory/fakes/ocr/recognizeText';
import cors from 'cors';
import express from 'express';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const PREFLIGHT_CACHE_SECONDS = 600;

/** Adds what only the browser preview needs in front of the API. */
export function createDevApp(apiListener: RequestListener): RequestListener {
  const app = express();
  app.use(
    cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: '*', maxAge: PREFLIGHT_CACHE_SECONDS }),
  );
  const readBody = express.raw({ type: () => true, limit: MAX_FILE_BYTES });
  app.post('/dev/ocr', readBody, async (request, response) => {
    response.json(await recognizeText(request.body as Buffer));
  });
  app.use((request, response) => apiListener(request, response));
  return app;
}
