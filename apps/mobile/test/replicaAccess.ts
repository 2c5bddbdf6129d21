import { listPendingMutations } from '../src/database/outboxRepository';
import { listRows } from '../src/database/rowRepository';
import { openOrCreateReplica } from '../src/session/userSession';
import { commitMutations } from '../src/sync/commitMutations';
import { createTableQuery } from '../src/sync/rowCache';
import { buildAccount } from './buildAccount';
import { createHeadlessDevice } from './fakes/headlessDevice';

/** Reads and edits the replica that `getReplica` returns, as the hooks do. */
export function createReplicaAccess(services, getReplica) {
  const runQuery = (operation) => getReplica().runQuery(operation);
  return {
    getState: () => getReplica().stateStore.getState(),
    commitMutations: (...inputs) => commitMutations(services, getReplica(), inputs),
    listRows: (table) => runQuery((connection) => listRows(connection, table)),
    listOutbox: () => runQuery((connection) => listPendingMutations(connection, 1000)),
    /** Returns the map that screens observe, which is read from SQLite only on the first call. */
    getCachedTable: (table) =>
      getReplica().queryClient.query(createTableQuery(getReplica(), table)),
  };
}

/** Opens a replica that has no server. */
export async function openTestReplica({
  device = createHeadlessDevice({ currentTime: '2027-01-08T12:00:00Z' }),
  account = buildAccount(),
} = {}) {
  const replica = await openOrCreateReplica(device.services, account);
  return { ...createReplicaAccess(device.services, () => replica), device, account, replica };
}
