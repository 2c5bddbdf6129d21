import { buildAsset } from '@inventory/core/test';
import fc from 'fast-check';
import { signInHeadlessClient } from '../headlessClient';
import { syncAndUpload, takePhoto } from '../photos';
import { callTestServer } from '../server/callTestServer';
import { createTestUser } from '../testUser';
import { deliverTestEmail } from './emailEvents';
import {
  createInterceptedDevice,
  FILES_PATH,
  loseRequest,
  loseResponse,
  PULL_PATH,
  PUSH_PATH,
  runBeforeResponse,
} from './faultInjection';
import { buildMutationInput, editArbitrary } from './mutationArbitraries';
import { listReceivedEvents, readContent, replayEvents, tryCommitMutation } from './syncModel';

const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 5);
const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 60_000;
const DEVICE_COUNT = 3;

/** Stores a new file with every edit, so an edit that attaches none leaves one to clean up. */
async function commitEdit({ client, edit, committedIds }) {
  const assets = await client.listRows('assets');
  const attachments = await client.listRows('attachments');
  const { localFiles } = client.getSession();
  await localFiles.addFiles([await takePhoto(client.device)], ([newFile]) =>
    tryCommitMutation(client, buildMutationInput(edit, { assets, attachments, newFile })),
  );
  (await client.listOutbox()).forEach(({ mutation }) => committedIds.add(mutation.id));
}

async function syncWithFault({ client }, path, intercept, skipCount) {
  client.device.interceptRequest(path, intercept, skipCount);
  await client.runSync();
  client.device.clearInterceptors();
}

async function uploadWithFault({ client }, intercept) {
  client.device.interceptRequest(FILES_PATH, intercept);
  await syncAndUpload(client);
  client.device.clearInterceptors();
}

async function importEmail({ user, edit, history }, emailType) {
  history.push(await deliverTestEmail(user, emailType, edit.variant));
}

const ACTIONS = {
  sync: ({ client }) => client.runSync(),
  losePushRequest: (step) => syncWithFault(step, PUSH_PATH, loseRequest),
  losePushResponse: (step) => syncWithFault(step, PUSH_PATH, loseResponse),
  losePullResponse: (step) => syncWithFault(step, PULL_PATH, loseResponse, step.pageIndex),
  editDuringPull(step) {
    const intercept = runBeforeResponse(() => commitEdit(step));
    return syncWithFault(step, PULL_PATH, intercept, step.pageIndex);
  },
  loseUploadRequest: (step) => uploadWithFault(step, loseRequest),
  loseUploadResponse: (step) => uploadWithFault(step, loseResponse),
  restart: ({ client }) => client.restart(),
  resetEpoch: ({ user }) => callTestServer('resetSyncEpoch', user),
  importOrder: (step) => importEmail(step, 'order'),
  importRefund: (step) => importEmail(step, 'refund'),
  commitEdit,
};

const stepsArbitrary = fc.array(
  fc.record({
    actionName: fc.oneof(fc.constant('commitEdit'), fc.constantFrom(...Object.keys(ACTIONS))),
    clientIndex: fc.nat(DEVICE_COUNT - 1),
    pageIndex: fc.nat(1),
    edit: editArbitrary,
  }),
  { minLength: 20, maxLength: 80, size: 'max' },
);

async function listUnlinkedFileNames(client) {
  const attachments = await client.listRows('attachments');
  const fileNames = client.device.listStoredFileNames(client.getSession().userId);
  return fileNames.filter((name) => !attachments.some(({ fileId }) => name.startsWith(fileId)));
}

function collectRejectionCodes(clients) {
  const rejectedMutations = clients.flatMap((client) => client.getState().rejectedMutations);
  return Object.fromEntries(
    rejectedMutations.map(({ mutation, rejection }) => [mutation.id, rejection.code]),
  );
}

async function runSteps(steps) {
  const user = await createTestUser({
    assets: [
      buildAsset({ name: 'Chair', quantity: 4 }),
      buildAsset({ name: 'Laptop' }),
      buildAsset({ name: 'Tent', status: 'pending_review', reviewReason: 'low_confidence' }),
    ],
  });
  const history = [];
  const committedIds = new Set();
  const modelClient = await signInHeadlessClient(user, await createInterceptedDevice());
  const clients = [];
  while (clients.length < DEVICE_COUNT) {
    clients.push(await signInHeadlessClient(user, await createInterceptedDevice(history)));
  }

  for (const step of steps) {
    const client = clients[step.clientIndex];
    await readContent(client);
    await ACTIONS[step.actionName]({ ...step, client, user, committedIds, history });
  }
  // The first round sends every outbox and file, and the second distributes the results.
  for (const client of [...clients, ...clients]) {
    await syncAndUpload(client);
  }
  return { clients, modelClient, committedIds, events: listReceivedEvents(history) };
}

async function checkConvergence(steps) {
  const { clients, modelClient, committedIds, events } = await runSteps(steps);

  const expected = await replayEvents(modelClient, events);
  const mutations = events.filter(({ emailType }) => !emailType);
  expect(new Set(mutations.map(({ id }) => id))).toEqual(committedIds);
  expect(collectRejectionCodes(clients)).toEqual(expected.rejectionCodeById);
  for (const client of clients) {
    expect(await readContent(client)).toEqual(expected.content);
    expect(client.getState().unsentChangeCount).toBe(0);
    expect(await listUnlinkedFileNames(client)).toEqual([]);
    await client.restart();
    expect(await readContent(client)).toEqual(expected.content);
  }
}

test(
  'three devices with network faults converge on each mutation applied exactly once',
  () =>
    fc.assert(fc.asyncProperty(stepsArbitrary, checkConvergence), {
      numRuns: RUN_COUNT,
      seed: SEED,
      endOnFailure: true,
    }),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
