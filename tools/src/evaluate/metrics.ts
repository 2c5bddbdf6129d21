import type { CaseScore } from './scoreCase';

export type Metric = { name: string; numerator: number; denominator: number };

export function measureFraction<Item>(
  name: string,
  items: Item[],
  isCounted: (item: Item) => boolean,
): Metric {
  return { name, numerator: items.filter(isCounted).length, denominator: items.length };
}

export function calculateMetrics(scores: CaseScore[]): Metric[] {
  const matchedItems = scores.flatMap((score) => score.matchedItems);
  const unexpectedItems = scores.flatMap((score) => score.unexpectedItems);
  const missedItems = scores.flatMap((score) => score.missedItems);
  const automaticItems = [...matchedItems, ...unexpectedItems].filter((item) => item.isAutomatic);
  const fields = scores.flatMap((score) => score.fields);
  return [
    {
      name: 'Item F1',
      numerator: 2 * matchedItems.length,
      denominator: 2 * matchedItems.length + unexpectedItems.length + missedItems.length,
    },
    measureFraction('Automatic precision', automaticItems, (item) => matchedItems.includes(item)),
    measureFraction('Correct items not sent to review', matchedItems, (item) => item.isAutomatic),
    measureFraction('Classification accuracy', scores, (score) => score.isClassifiedCorrectly),
    measureFraction('Field accuracy', fields, (field) => field.isCorrect),
  ];
}

export function formatMetric({ name, numerator, denominator }: Metric): string {
  const value = denominator === 0 ? 'none' : (numerator / denominator).toFixed(3);
  return `${name}: ${value} (${numerator}/${denominator})`;
}

export function listErrors(score: CaseScore): string[] {
  return [
    ...(score.isClassifiedCorrectly ? [] : ['wrong isPurchase']),
    ...score.fields.filter(({ isCorrect }) => !isCorrect).map(({ name }) => `wrong ${name}`),
    ...score.missedItems.map(({ isAutomatic, ...item }) => `missed ${JSON.stringify(item)}`),
    ...score.unexpectedItems.map((item) => `unexpected ${JSON.stringify(item)}`),
  ];
}
