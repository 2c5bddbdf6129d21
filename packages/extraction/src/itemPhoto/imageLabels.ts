import { CATEGORIES, type Category, type ImageLabel } from '@inventory/core';

import { findMaximum } from '../collections';
import { capitalizeFirstLetter } from '../receipt/capitalization';
import { CLASS_LABELS, OBJECT_LABELS, type LabelTable } from './imageLabelTable';

export type DepictedObject = { name: string; category: Category };

const MIN_LABEL_CONFIDENCE = 0.3;

function indexLabels(table: LabelTable): Map<string, DepictedObject> {
  return new Map(
    CATEGORIES.flatMap((category) =>
      (table[category]?.split(',') ?? []).map((entry) => {
        const [label = '', name = label] = entry.trim().split('=');
        return [label, { name: capitalizeFirstLetter(name), category }] as const;
      }),
    ),
  );
}

const LABEL_INDEXES = [OBJECT_LABELS, CLASS_LABELS].map(indexLabels);

/** Returns the most confidently labelled object, or a class when no object is labelled. */
export function findDepictedObject(labels: ImageLabel[]): DepictedObject | undefined {
  const confidentLabels = labels.filter(({ confidence }) => confidence >= MIN_LABEL_CONFIDENCE);
  return LABEL_INDEXES.map((objectByLabel) => {
    const knownLabels = confidentLabels.filter(({ text }) => objectByLabel.has(text));
    return objectByLabel.get(findMaximum(knownLabels, ({ confidence }) => confidence)?.text ?? '');
  }).find(Boolean);
}
