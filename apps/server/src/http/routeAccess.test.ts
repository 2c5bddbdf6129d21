import { createImportOptions } from '@inventory/core';
import { buildMutation } from '@inventory/core/test';
import { createApiClient, findRowsContaining, findTablesContaining } from '../../test';
import { buildPdf } from '../../test/buildPdf';
import { startGmailTestServer } from '../../test/gmail';
import { buildAmazonCsv } from '../../test/importFiles';
import { createPopulatedUser } from '../../test/populatedUser';
import { accountCleanupJob } from '../accounts/accountCleanupJob';
import { AUTHENTICATED_ROUTERS, PUBLIC_ROUTERS } from './routers';

const SETUP_TIMEOUT_MS = 120_000;

/**
 * For each authenticated route, the request with which another user names as much of the owner's
 * data as the route accepts. The default path is the route's own.
 */
const CASE_BY_ROUTE = {
  'POST /sync/push': {
    status: 200,
    getBody: ({ assetId }) => ({
      mutations: [buildMutation({ type: 'deleteAssets', assetIds: [assetId] })],
    }),
  },
  'POST /sync/pull': {
    status: 200,
    getBody: ({ assetId }) => ({
      cursor: null,
      dirtyRowIds: { assets: [assetId] },
      isAccountDirty: true,
      exchangeRatesDate: null,
    }),
  },
  'DELETE /sessions/current': { status: 204 },
  'DELETE /sessions/others': { status: 204 },
  'PUT /account/password': { status: 204, getBody: () => ({ newPassword: 'another password' }) },
  'DELETE /account': { status: 204 },
  'POST /account/forwarding-address': { status: 204 },
  'DELETE /account/forwarding-confirmation': { status: 204 },
  'GET /email-activity': { status: 200 },
  'PUT /files/:fileId': {
    status: 404,
    getPath: ({ fileId }) => `/files/${fileId}`,
    getBody: () => buildPdf(),
  },
  'GET /files/:fileId/:variant': {
    status: 404,
    getPath: ({ fileId }) => `/files/${fileId}/original`,
  },
  'POST /extractions/image': {
    status: 200,
    getBody: () => ({ mode: 'item', page: { width: 1, height: 1, lines: [] }, labels: [] }),
  },
  'POST /extractions/pdf': { status: 200, getBody: () => buildPdf(['Total', '$5.00']) },
  'POST /gmail/authorizations': { status: 200, getBody: () => ({ importPeriod: 'one_year' }) },
  'PUT /gmail/connection': { status: 422, getBody: (owner) => owner.pendingAuthorization },
  'DELETE /gmail/connection': { status: 204 },
  'POST /gmail/sync': { status: 409 },
  'POST /exports': {
    status: 200,
    getBody: ({ assetId }) => ({
      format: 'csv',
      scope: { type: 'selection', assetIds: [assetId] },
    }),
  },
  'POST /imports': { status: 200, getBody: () => Buffer.from(buildAmazonCsv()) },
  'GET /imports': { status: 200 },
  'POST /imports/:importId/preview': {
    status: 404,
    getPath: ({ draft }) => `/imports/${draft.id}/preview`,
    getBody: ({ draft }) => createImportOptions(draft),
  },
  'PUT /imports/:importId': {
    status: 404,
    getPath: ({ draft }) => `/imports/${draft.id}`,
    getBody: ({ draft }) => createImportOptions(draft),
  },
  'DELETE /imports/:importId': { status: 204, getPath: ({ importId }) => `/imports/${importId}` },
};

/** An item, a shop, a file name and a mailbox that only the owner has. */
const OWNER_DATA_PATTERN = /Laptop|Northwind|things\.csv|@gmail\.example/;

let server;
let owner;
let ownerRows;

beforeAll(async () => {
  server = await startGmailTestServer({ now: '2026-06-01T12:00:00.000Z' });
  owner = await createPopulatedUser(server);
  ownerRows = await findRowsContaining(server.database, owner.userId);
}, SETUP_TIMEOUT_MS);
afterAll(() => server.stop());

function listRoutes(routerFactories) {
  return routerFactories
    .flatMap((createRouter) => createRouter(server.dependencies).stack)
    .flatMap(({ route }) => route ?? [])
    .flatMap(({ path, methods }) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    )
    .sort();
}

test('only health, sign-in and the Gmail callback are public', () => {
  expect(listRoutes(PUBLIC_ROUTERS)).toEqual([
    'GET /gmail/callback',
    'GET /health',
    'POST /auth/code-sign-in',
    'POST /auth/codes',
    'POST /auth/password-sign-in',
  ]);
});

test('every authenticated route has a case', () => {
  expect(Object.keys(CASE_BY_ROUTE).sort()).toEqual(listRoutes(AUTHENTICATED_ROUTERS));
});

test('the owner has a row in every user table but that of deleted users', async () => {
  const tables = await server.database.introspection.getTables();

  const userTables = tables.filter(({ columns }) => columns.some(({ name }) => name === 'user_id'));

  const emptyTableNames = userTables.map(({ name }) => name).filter((name) => !ownerRows[name]);
  expect(emptyTableNames).toEqual(['account_cleanups']);
});

describe.each(Object.entries(CASE_BY_ROUTE))('%s', (route, { status, getPath, getBody }) => {
  const [method, defaultPath] = route.split(' ');

  async function sendCaseRequest({ sendRequest }) {
    return sendRequest(method, getPath?.(owner) ?? defaultPath, await getBody?.(owner));
  }

  test.each([undefined, 'unknown-token'])('answers token=%s with 401', async (token) => {
    const response = await sendCaseRequest(createApiClient(server.url, token));

    expect(response.status).toBe(401);
  });

  describe('from another user', () => {
    let response;

    beforeAll(async () => {
      response = await sendCaseRequest(await server.signInUser());
    });

    test(`answers ${status} without the owner's data`, () => {
      const { body } = response;

      expect(response.status).toBe(status);
      expect(Buffer.isBuffer(body) ? String(body) : JSON.stringify(body)).not.toMatch(
        OWNER_DATA_PATTERN,
      );
    });

    test("changes none of the owner's rows", async () => {
      expect(await findRowsContaining(server.database, owner.userId)).toEqual(ownerRows);
    });
  });
});

test('deleting an account that has used every feature leaves none of its rows', async () => {
  const user = await createPopulatedUser(server);

  await user.sendRequest('DELETE', '/account');
  await accountCleanupJob.run(server.dependencies);

  expect(await findTablesContaining(server.database, user.userId)).toEqual([]);
});
