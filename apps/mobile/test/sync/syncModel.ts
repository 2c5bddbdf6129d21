import { SYNCED_TABLES, ValidationError } from '@inventory/core';
import { replayEmail } from './emailEvents';

/** Returns the code of the ValidationError that refused `input`, or null if it was committed. */
export async function tryCommitMutation(client, input) {
  try {
    await client.commitMutations(input);
    return null;
  } catch (error) {
    if (error instanceof ValidationError) {
      return error.code;
    }
    throw error;
  }
}

/** Reads through the row cache, so a call also makes later commits update that cache. */
export async function readContent(client) {
  const content = { settings: client.getState().account.settings };
  for (const table of SYNCED_TABLES) {
    content[table] = Object.fromEntries(await client.getCachedTable(table));
  }
  return content;
}

/**
 * Returns each pushed mutation and each email once, in the order in which the server first
 * received it.
 * @param history - Sync exchanges and the results of `deliverTestEmail`, oldest first.
 */
export function listReceivedEvents(history) {
  const events = history.flatMap((entry) =>
    entry.request ? (entry.request.mutations ?? []) : entry,
  );
  return events.filter((event) => event === events.find(({ id }) => id === event.id));
}

/** Applies each of `events` once, with no network, and returns the expected outcome. */
export async function replayEvents(modelClient, events) {
  const rejectionCodeById = {};
  for (const event of events) {
    if (event.emailType) {
      await replayEmail(modelClient, event);
      continue;
    }
    const code = await tryCommitMutation(modelClient, event);
    if (code) {
      rejectionCodeById[event.id] = code;
    }
  }
  const content = await readContent(modelClient);
  for (const [id, attachment] of Object.entries(content.attachments)) {
    content.attachments[id] = { ...attachment, isUploaded: true };
  }
  return { content, rejectionCodeById };
}
