import { OVERSIZED_ORDER } from '../edgeCaseOrders';
import type { Scenario } from '../scenario';
import { buildLaptopOrder, CHAIRS_ORDER, openOnlyItem } from '../singleItemScenario';

export const scenarios: Scenario[] = [
  {
    name: 'disposal-sell',
    isMain: true,
    ...openOnlyItem(buildLaptopOrder(), 'Mark as sold'),
    interact: ({ fillField }) => fillField('Sale price', '1550'),
    expectedText: '−$449.00',
  },
  {
    name: 'disposal-sell-part',
    ...openOnlyItem(CHAIRS_ORDER, 'Mark as sold', 'Decrease quantity'),
    interact: ({ fillField }) => fillField('Sale price for 3', '450'),
    expectedText: '+$3.00',
  },
  {
    name: 'disposal-sell-oversized',
    isMain: true,
    ...openOnlyItem(OVERSIZED_ORDER, 'Mark as sold'),
    interact: ({ fillField }) => fillField('Sale price', '987654321'),
    expectedText: '+$864,197,532.00',
  },
  {
    name: 'disposal-remove',
    isMain: true,
    ...openOnlyItem(CHAIRS_ORDER, 'I no longer have it', 'Damaged'),
    expectedText: 'What happened to it?',
  },
  {
    name: 'disposal-remove-no-reason',
    ...openOnlyItem(buildLaptopOrder(), 'I no longer have it', 'Move to History'),
    expectedText: 'Choose what happened.',
  },
];
