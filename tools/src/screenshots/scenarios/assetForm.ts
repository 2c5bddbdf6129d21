import { OVERSIZED_ORDER } from '../edgeCaseOrders';
import type { Scenario, ScenarioContext } from '../scenario';
import { buildLaptopOrder, openOnlyItem, scrollToText } from '../singleItemScenario';

async function fillRequiredFields({ fillField, tapControl }: ScenarioContext): Promise<void> {
  await fillField('Name', 'Trek Domane road bike');
  await fillField('Price each', '1450');
  await tapControl('About 2 years ago');
}

export const scenarios: Scenario[] = [
  { name: 'form-add-empty', isMain: true, taps: ['Add manually'], expectedText: 'Price each' },
  {
    name: 'form-add-filled',
    isMain: true,
    taps: ['Add manually'],
    interact: fillRequiredFields,
    expectedText: 'Sports',
  },
  {
    name: 'form-errors',
    isMain: true,
    taps: ['Add manually', 'Save'],
    expectedText: 'Enter a name.',
  },
  {
    name: 'form-discard',
    taps: ['Add manually'],
    async interact(context) {
      await fillRequiredFields(context);
      await context.tapControl('Close');
    },
    expectedText: 'Discard your changes?',
  },
  { name: 'form-edit', ...openOnlyItem(buildLaptopOrder(), 'Edit'), expectedText: 'Edit item' },
  {
    name: 'form-calendar',
    ...openOnlyItem(buildLaptopOrder(), 'Edit', /^Purchase date/),
    expectedText: 'Today',
  },
  {
    name: 'form-insurance',
    isMain: true,
    ...openOnlyItem(buildLaptopOrder(), 'Edit', 'For insurance'),
    async interact(context) {
      await context.fillField('Room', '');
      await scrollToText('Value')(context);
    },
  },
  {
    name: 'form-value-and-notes',
    ...openOnlyItem(buildLaptopOrder(), 'Edit', 'Value', 'Notes'),
    interact: scrollToText('Your notes'),
  },
  {
    name: 'form-oversized',
    isMain: true,
    ...openOnlyItem(OVERSIZED_ORDER, 'Edit'),
    expectedText: 'Edit item',
  },
];
