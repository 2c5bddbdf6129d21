import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { evaluateCategories } from './evaluateCategories';

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'categories-'));
});

afterEach(() => rm(directory, { recursive: true }));

async function writeTsv(lines: string[]) {
  const tsvPath = join(directory, 'titles.tsv');
  await writeFile(tsvPath, lines.join('\n'));
  return tsvPath;
}

test('gives each category the same weight in the average', async () => {
  const tsvPath = await writeTsv([
    'title\tcategory',
    '84" sofa\thome',
    'Lamp\thome',
    'Rug\thome',
    'Zorblax\tpets',
  ]);

  const { averageAccuracy } = await evaluateCategories(tsvPath);

  expect(averageAccuracy).toBe(0.5); // (3/3 + 0/1) / 2
});

test('rejects a file without the required columns', async () => {
  const tsvPath = await writeTsv(['name\tlabel', 'Lamp\thome']);

  await expect(evaluateCategories(tsvPath)).rejects.toThrow('columns=name,label');
});
