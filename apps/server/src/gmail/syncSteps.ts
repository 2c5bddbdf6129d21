import type { Dependencies } from '../dependencies';
import type { Connection, ConnectionChanges } from './connectionRepository';
import { findNextGmailMessage } from './gmailMessageRepository';
import type { GmailClient, MessageReference } from './google/gmailClient';
import { hasGoogleErrorKind } from './google/googleError';
import { getGmailConfig } from './google/oauthClient';
import { importMessage } from './importMessage';
import { createPurchaseQuery } from './purchaseQuery';

const MS_PER_MINUTE = 60_000;
const SYNC_INTERVAL_MS = 15 * MS_PER_MINUTE;
// Covers a message that was indexed late, or that the user has since moved out of spam.
const SEARCH_OVERLAP_MS = 7 * 24 * 60 * MS_PER_MINUTE;

type StepContext = {
  dependencies: Dependencies;
  connection: Connection;
  client: GmailClient;
  /** The time at which the step started. */
  now: Date;
};

export type StepResult = {
  changes: ConnectionChanges;
  foundMessages?: MessageReference[];
  /** The pause before the next step that keeps the import within Gmail's quota. */
  pacingDelayMs?: number;
};

function getSyncStartMs({ connection, now }: StepContext): number {
  return new Date(connection.syncStartedAt ?? now).getTime();
}

function finishSync(context: StepContext): ConnectionChanges {
  return {
    nextStep: 'check',
    // Counted from the start, so that mail that arrived during a long import is read next.
    nextStepAt: new Date(getSyncStartMs(context) + SYNC_INTERVAL_MS).toISOString(),
    syncStartedAt: null,
    lastSyncAt: context.now.toISOString(),
  };
}

/** Returns the current history ID if it is certain that no message arrived, and null otherwise. */
async function findUnchangedHistoryId({ connection, client }: StepContext): Promise<string | null> {
  if (connection.historyId === null) {
    return null;
  }
  try {
    const { hasNewMessages, historyId } = await client.checkHistory(connection.historyId);
    return hasNewMessages ? null : historyId;
  } catch (error) {
    if (hasGoogleErrorKind(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

/** The history cannot be filtered by a query, so it only decides whether a search is needed. */
async function checkForNewMessages(context: StepContext): Promise<StepResult> {
  const historyId = await findUnchangedHistoryId(context);
  if (historyId !== null) {
    return { changes: { ...finishSync(context), historyId } };
  }
  // Read before the search, so that a message that arrives during it triggers the next one.
  const profile = await context.client.getProfile();
  const syncStartedAt = new Date(getSyncStartMs(context)).toISOString();
  return { changes: { nextStep: 'search', pendingHistoryId: profile.historyId, syncStartedAt } };
}

async function searchNextPage(context: StepContext): Promise<StepResult> {
  const { searchStartAt, pageToken, pendingHistoryId } = context.connection;
  const query = createPurchaseQuery(searchStartAt);
  const { messages, nextPageToken } = await context.client.searchMessages(query, pageToken);
  if (nextPageToken !== null) {
    return { foundMessages: messages, changes: { pageToken: nextPageToken } };
  }
  return {
    foundMessages: messages,
    changes: {
      nextStep: 'fetch',
      pageToken: null,
      historyId: pendingHistoryId,
      searchStartAt: new Date(getSyncStartMs(context) - SEARCH_OVERLAP_MS).toISOString(),
    },
  };
}

async function fetchNextMessage(context: StepContext): Promise<StepResult> {
  const { dependencies, connection, client, now } = context;
  const { database, clock } = dependencies;
  const message = await findNextGmailMessage({ database, userId: connection.userId });
  if (!message) {
    return { changes: finishSync(context) };
  }
  await importMessage(dependencies, client, message);
  const messageIntervalMs = MS_PER_MINUTE / getGmailConfig(dependencies).messagesPerMinute;
  const elapsedMs = clock.getNow().getTime() - now.getTime();
  return { changes: {}, pacingDelayMs: Math.max(0, Math.round(messageIntervalMs - elapsedMs)) };
}

/** A sync is one `check`, one `search` per page of results and one `fetch` per message. */
export const SYNC_STEPS: Record<
  Connection['nextStep'],
  (context: StepContext) => Promise<StepResult>
> = {
  check: checkForNewMessages,
  search: searchNextPage,
  fetch: fetchNextMessage,
};
