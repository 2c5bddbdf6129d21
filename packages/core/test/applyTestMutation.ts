import { applyMutation, parseMutation } from '../src';
import { buildMutation } from './index';

const EMPTY_ROWS = { purchases: [], assets: [], snapshots: [], attachments: [] };

/** Validates and applies `input` on 2027-01-08, as the app and the server do. */
export function applyTestMutation(input, rows = {}) {
  return applyMutation(
    parseMutation(buildMutation(input)),
    { ...EMPTY_ROWS, ...rows },
    '2027-01-08',
  );
}

/** Returns the error that `input` is rejected with, or null when it is accepted. */
export function getRejection(input, rows = {}) {
  try {
    applyTestMutation(input, rows);
    return null;
  } catch (error) {
    return error;
  }
}
