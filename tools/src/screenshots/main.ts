import { parseArgs } from 'node:util';
import pMap from 'p-map';
import { startPreviewEnvironment } from '../browser/previewEnvironment';
import { exportPreview } from '../browser/previewExport';
import { OUTPUT_DIRECTORY } from './captureScreenshots';
import { loadScenarios } from './loadScenarios';
import { README_SCENARIO_NAMES, writeReadmeImage } from './readmeImage';
import { runScenario } from './runScenario';
import type { Scenario } from './scenario';

const CONCURRENT_SCENARIO_COUNT = 3;

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    'skip-export': { type: 'boolean' },
    'metro-url': { type: 'string' },
    readme: { type: 'boolean' },
  },
});

const scenarios = options.readme
  ? (await loadScenarios([])).filter(({ name }) => README_SCENARIO_NAMES.includes(name))
  : await loadScenarios(nameFilters);
if (!options['skip-export'] && !options['metro-url']) {
  console.log('Exporting the preview');
  await exportPreview();
}

const environment = await startPreviewEnvironment(options['metro-url']);
const abortController = new AbortController();
process.on('SIGINT', () => abortController.abort());

/** Resolves to true when the scenario passes. */
async function runAndReportScenario(scenario: Scenario, index: number): Promise<boolean> {
  const errors = await runScenario(environment, scenario, `sam${index + 1}@example.com`);
  const hasPassed = errors.length === 0;
  console.log([`${hasPassed ? 'PASS' : 'FAIL'} ${scenario.name}`, ...errors].join('\n  '));
  return hasPassed;
}

try {
  const results = await pMap(scenarios, runAndReportScenario, {
    concurrency: CONCURRENT_SCENARIO_COUNT,
    signal: abortController.signal,
  });
  const passedCount = results.filter(Boolean).length;
  console.log(`${passedCount} of ${scenarios.length} scenarios passed. See ${OUTPUT_DIRECTORY}`);
  if (passedCount < scenarios.length) {
    process.exitCode = 1;
  } else if (options.readme) {
    await writeReadmeImage();
  }
} finally {
  await environment.stop();
}
