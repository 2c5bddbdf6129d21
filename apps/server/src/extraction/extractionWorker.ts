import { extractFromImage, extractFromText } from '@inventory/extraction';

import { convertImportContent, parseImportFile } from '../import/importParser';
import { parsePriceFile } from '../valuation/priceFile';
import { extractFromPdf } from './extractFromPdf';
import { parseMimeMessage } from './mimeMessage';

const TASKS = {
  extractFromText,
  extractFromImage,
  extractFromPdf,
  parseMimeMessage,
  parseImportFile,
  convertImportContent,
  parsePriceFile,
};

export type TaskName = keyof typeof TASKS;
export type TaskParameters<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>;
export type TaskValue<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;

export type TaskRequest<Name extends TaskName> = { name: Name; parameters: TaskParameters<Name> };

export type TaskResult<Value> =
  { status: 'fulfilled'; value: Value } | { status: 'rejected'; errorName: string };

const TASK_BY_NAME: { [Name in TaskName]: (...parameters: TaskParameters<Name>) => unknown } =
  TASKS;

/** Only an error's name leaves the worker thread, because its message can quote the input. */
export default async function runTask<Name extends TaskName>({
  name,
  parameters,
}: TaskRequest<Name>): Promise<TaskResult<unknown>> {
  try {
    return { status: 'fulfilled', value: await TASK_BY_NAME[name](...parameters) };
  } catch (error) {
    return { status: 'rejected', errorName: error instanceof Error ? error.name : typeof error };
  }
}
