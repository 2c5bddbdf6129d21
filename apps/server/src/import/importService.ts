import { randomUUID } from 'node:crypto';
import {
  findUnansweredQuestion,
  type FileImport,
  type ImportDraft,
  type ImportOptions,
  type ImportPreview,
} from '@inventory/core';
import { getUserDate, getUserTimeZone } from '../accounts/userDate';
import { getUser } from '../accounts/userRepository';
import type { Dependencies } from '../dependencies';
import { throwApiError } from '../extraction/throwApiError';
import { ApiError } from '../http/apiError';
import { listAddedAssets } from '../purchases/incomingOrder';
import { ingestPurchases, previewPurchases } from '../purchases/ingestPurchases';
import { cleanShortText } from '../purchases/storableText';
import { undoImport } from '../purchases/undoImport';
import { runUserTransaction, type UserScope } from '../sync/userTransaction';
import type { ConversionCache } from './conversionCache';
import { deleteDraft, findDraft, replaceDraft } from './draftRepository';
import { createImportPreview } from './importPreview';
import { deleteImport, findImport, insertImport } from './importRepository';
import type { StoredDraft } from './importTables';
import type { ConvertedTable } from './rows/convertTable';

const DEFAULT_FILE_NAME = 'Imported file';

export type ImportDependencies = Pick<
  Dependencies,
  'database' | 'cipher' | 'clock' | 'rateTable' | 'importParser'
> & { conversionCache: ConversionCache };

export type ImportKey = { userId: string; importId: string };

/** Parses a file and stores its rows for the preview, in place of the user's previous draft. */
export async function createDraft(
  { database, cipher, clock, importParser }: ImportDependencies,
  userId: string,
  file: { name: string; bytes: Uint8Array },
): Promise<ImportDraft> {
  const result = await importParser.parseImportFile(file.bytes).catch(throwApiError);
  if (result.status === 'refused') {
    throw new ApiError(result.code, result.message);
  }
  const draft = {
    id: randomUUID(),
    fileName: cleanShortText(file.name) ?? DEFAULT_FILE_NAME,
    encryptedContent: cipher.encrypt(Buffer.from(result.content)),
    createdAt: clock.getNow().toISOString(),
  };
  await replaceDraft({ database, userId }, draft);
  return { id: draft.id, fileName: draft.fileName, tables: result.tables };
}

async function convertDraft(
  { database, cipher, clock, importParser, conversionCache }: ImportDependencies,
  userId: string,
  draft: StoredDraft,
  { minimumItemPrice, ...options }: ImportOptions,
): Promise<ConvertedTable> {
  const user = await getUser(database, userId);
  const conversionOptions = {
    ...options,
    homeCurrency: user.homeCurrency,
    timeZone: getUserTimeZone(user),
    today: getUserDate(user, clock.getNow()),
  };
  const table = await conversionCache.getOrConvert(
    JSON.stringify([draft.id, conversionOptions]),
    () =>
      importParser
        .convertImportContent(cipher.decrypt(draft.encryptedContent), conversionOptions)
        .catch(throwApiError),
  );
  if (!table) {
    const message = `Table not found: tableIndex=${options.tableIndex}`;
    throw new ApiError('invalid_request', message, { field: 'tableIndex' });
  }
  return table;
}

export async function previewImport(
  dependencies: ImportDependencies,
  { userId, importId }: ImportKey,
  options: ImportOptions,
): Promise<ImportPreview> {
  const draft = await findDraft({ database: dependencies.database, userId }, importId);
  if (!draft) {
    throw new ApiError('not_found', `Draft not found: importId=${importId}`);
  }
  const table = await convertDraft(dependencies, userId, draft, options);
  const orderResults = await previewPurchases(dependencies, userId, {
    source: 'file_import',
    orders: table.orders,
    minimumItemPrice: options.minimumItemPrice,
  });
  return createImportPreview(table, orderResults, new Set(options.includedRowIndexes));
}

async function getImport(scope: UserScope, importId: string): Promise<FileImport> {
  const fileImport = await findImport(scope, importId);
  if (!fileImport) {
    throw new ApiError('not_found', `Import not found: importId=${importId}`);
  }
  return fileImport;
}

/** Idempotent: the request that deletes the draft adds its items, and any other returns its result. */
export async function commitImport(
  dependencies: ImportDependencies,
  { userId, importId }: ImportKey,
  options: ImportOptions,
): Promise<FileImport> {
  const { database, clock } = dependencies;
  const draft = await findDraft({ database, userId }, importId);
  if (!draft) {
    return getImport({ database, userId }, importId);
  }
  const { orders, ambiguities } = await convertDraft(dependencies, userId, draft, options);
  const field = findUnansweredQuestion(ambiguities, options);
  if (field) {
    throw new ApiError('invalid_request', `The file is ambiguous without ${field}`, { field });
  }
  return runUserTransaction(database, userId, async (transaction) => {
    if (!(await deleteDraft(transaction, importId))) {
      return getImport(transaction, importId);
    }
    const orderResults = await ingestPurchases(dependencies, transaction, {
      source: 'file_import',
      orders,
      minimumItemPrice: options.minimumItemPrice,
      importId,
    });
    const assets = listAddedAssets(orderResults.flat());
    const fileImport = {
      id: importId,
      fileName: draft.fileName,
      itemCount: assets.length,
      reviewItemCount: assets.filter(({ status }) => status === 'pending_review').length,
      createdAt: clock.getNow().toISOString(),
    };
    await insertImport(transaction, fileImport);
    return fileImport;
  });
}

/** Idempotent: an unknown `importId` deletes nothing. */
export function revertImport(
  { database }: ImportDependencies,
  { userId, importId }: ImportKey,
): Promise<void> {
  return runUserTransaction(database, userId, async (transaction) => {
    await undoImport(transaction, importId);
    await deleteImport(transaction, importId);
  });
}
