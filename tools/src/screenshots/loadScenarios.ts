import { readdir } from 'node:fs/promises';
import type { Scenario } from './scenario';

const SCENARIOS_DIRECTORY_URL = new URL('scenarios/', import.meta.url);

async function importScenarios(fileName: string): Promise<Scenario[]> {
  const moduleUrl = new URL(fileName, SCENARIOS_DIRECTORY_URL);
  const { scenarios } = (await import(moduleUrl.href)) as { scenarios?: Scenario[] };
  if (!scenarios) {
    throw new Error(`Expected an export named scenarios: fileName=${fileName}`);
  }
  return scenarios;
}

/** Returns the scenarios whose name contains any of `nameFilters`, or all without a filter. */
export async function loadScenarios(nameFilters: string[]): Promise<Scenario[]> {
  const fileNames = (await readdir(SCENARIOS_DIRECTORY_URL)).filter((name) => name.endsWith('.ts'));
  const scenarios = (await Promise.all(fileNames.map(importScenarios))).flat();

  const names = scenarios.map((scenario) => scenario.name);
  const duplicateName = names.find((name, index) => names.indexOf(name) !== index);
  if (duplicateName) {
    throw new Error(`Two scenarios would write the same files: name=${duplicateName}`);
  }

  const matchingScenarios = scenarios.filter(
    ({ name }) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)),
  );
  if (matchingScenarios.length === 0) {
    throw new Error(`No scenario matches: nameFilters=${nameFilters.join(', ')}`);
  }
  return matchingScenarios;
}
