import {
  addDays,
  applyMutation,
  getMutationScope,
  parseMutation,
  ValidationError,
  type Mutation,
  type MutationRejection,
  type MutationResult,
  type PushRequest,
  type PushResponse,
} from '@inventory/core';
import { getUserDate } from '../accounts/userDate';
import { updateUser } from '../accounts/userRepository';
import { isInvalidDataError } from '../database/databaseErrors';
import type { Dependencies } from '../dependencies';
import { findMutationResult, insertMutationResult } from './mutationResultRepository';
import { readScopedRows } from './readRows';
import { runUserTransaction, type UserScope, type UserTransaction } from './userTransaction';
import { writeRowChanges } from './writeRowChanges';

// The phone can be in a later time zone than the one that it last reported.
const FUTURE_DATE_TOLERANCE_DAYS = 1;

type PushDependencies = Pick<Dependencies, 'database' | 'clock'>;

async function writeMutationEffect(
  { clock }: PushDependencies,
  transaction: UserTransaction,
  mutation: Mutation,
): Promise<void> {
  const today = getUserDate(transaction.user, clock.getNow());
  const rows = await readScopedRows(transaction, getMutationScope(mutation));
  const effect = applyMutation(mutation, rows, addDays(today, FUTURE_DATE_TOLERANCE_DAYS));
  await writeRowChanges(transaction, effect);
  if (effect.settings) {
    await updateUser(transaction, effect.settings);
  }
}

/** Commits `result` together with `writeEffect`, or only returns the result of an earlier push. */
function commitResultOnce(
  { database, userId }: UserScope,
  result: MutationResult,
  writeEffect?: (transaction: UserTransaction) => Promise<void>,
): Promise<MutationResult> {
  return runUserTransaction(database, userId, async (transaction) => {
    const storedResult = await findMutationResult(transaction, result.mutationId);
    if (storedResult) {
      return storedResult;
    }
    await writeEffect?.(transaction);
    await insertMutationResult(transaction, result);
    return result;
  });
}

/** Rethrows an error that is not the mutation's fault, so that the app pushes it again. */
function convertToRejection(error: unknown): MutationRejection {
  if (error instanceof ValidationError) {
    return { code: error.code, field: error.field, message: error.message };
  }
  if (isInvalidDataError(error)) {
    return { code: 'invalid_field', field: null, message: error.message };
  }
  throw error;
}

async function pushMutation(
  dependencies: PushDependencies,
  userId: string,
  input: { id: string },
): Promise<MutationResult> {
  const userScope = { database: dependencies.database, userId };
  const mutationId = input.id;
  try {
    const mutation = parseMutation(input);
    return await commitResultOnce(userScope, { mutationId, rejection: null }, (transaction) =>
      writeMutationEffect(dependencies, transaction, mutation),
    );
  } catch (error) {
    return commitResultOnce(userScope, { mutationId, rejection: convertToRejection(error) });
  }
}

/** Applies the mutations in order, each in its own transaction and at most once. */
export async function pushMutations(
  dependencies: PushDependencies,
  userId: string,
  { mutations }: PushRequest,
): Promise<PushResponse> {
  const results: MutationResult[] = [];
  for (const mutation of mutations) {
    results.push(await pushMutation(dependencies, userId, mutation));
  }
  return { results };
}
