import {
  currencySchema,
  DATE_ORDERS,
  IMPORT_FIELDS,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  moneySchema,
  uuidSchema,
  type FileImportsResponse,
  type ImportOptions,
} from '@inventory/core';
import express, { Router, type Request, type RequestHandler } from 'express';
import Joi from 'joi';
import { getAuthenticatedUserId } from '../auth/authentication';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../http/parseInput';
import { createConversionCache } from './conversionCache';
import { listRecentImports } from './importRepository';
import {
  commitImport,
  createDraft,
  previewImport,
  revertImport,
  type ImportKey,
} from './importService';

const indexSchema = Joi.number().integer().min(0);

const uploadQuerySchema = Joi.object<{ fileName: string }>({
  fileName: Joi.string().allow('').default(''),
});

const importOptionsSchema = Joi.object<ImportOptions>({
  tableIndex: indexSchema.required(),
  mapping: Joi.object({ name: indexSchema.required() })
    .pattern(Joi.valid(...IMPORT_FIELDS), indexSchema)
    .required(),
  dateOrder: Joi.valid(...DATE_ORDERS, null).required(),
  decimalMark: Joi.valid('.', ',', null).required(),
  currency: currencySchema.allow(null).required(),
  minimumItemPrice: moneySchema.allow(null).required(),
  includedRowIndexes: Joi.array().items(indexSchema).max(MAX_IMPORT_ROWS).required(),
});

function parseImportKey(request: Request): ImportKey {
  return {
    userId: getAuthenticatedUserId(request),
    importId: parseInput(uuidSchema, request.params.importId),
  };
}

export function createImportRouter(serverDependencies: Dependencies): Router {
  const dependencies = { ...serverDependencies, conversionCache: createConversionCache() };
  const router = Router();
  const readBody = express.raw({ type: () => true, limit: MAX_IMPORT_BYTES });
  const limitRate: RequestHandler = async (request, _response, next) => {
    await dependencies.rateLimiter.consumePoint(
      'extractionsPerUser',
      getAuthenticatedUserId(request),
    );
    next();
  };

  router.post('/imports', limitRate, readBody, async (request, response) => {
    const file = {
      name: parseInput(uploadQuerySchema, request.query).fileName,
      bytes: parseInput(Joi.binary(), request.body ?? Buffer.alloc(0)),
    };
    response.json(await createDraft(dependencies, getAuthenticatedUserId(request), file));
  });

  router.post('/imports/:importId/preview', limitRate, async (request, response) => {
    const options = parseInput(importOptionsSchema, request.body);
    response.json(await previewImport(dependencies, parseImportKey(request), options));
  });

  router.put('/imports/:importId', limitRate, async (request, response) => {
    const options = parseInput(importOptionsSchema, request.body);
    response.json(await commitImport(dependencies, parseImportKey(request), options));
  });

  router.get('/imports', async (request, response) => {
    const scope = { database: dependencies.database, userId: getAuthenticatedUserId(request) };
    const body: FileImportsResponse = { imports: await listRecentImports(scope) };
    response.json(body);
  });

  router.delete('/imports/:importId', async (request, response) => {
    await revertImport(dependencies, parseImportKey(request));
    response.status(204).end();
  });

  return router;
}
