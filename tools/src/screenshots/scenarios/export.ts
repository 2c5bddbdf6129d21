import type { DemoOrder } from '@inventory/dev-server/demo/demoOrder';
import { OVERSIZED_ITEM, OVERSIZED_ORDER } from '../edgeCaseOrders';
import type { Scenario } from '../scenario';

const OPEN_TAPS = ['Settings', 'Export inventory'];
const MARK_STOLEN_TAPS = [
  'Inventory',
  'Select items',
  'Select all',
  'Mark as, selected items',
  'Stolen',
];
const CLAIM_TAPS = [...OPEN_TAPS, /^Items, All/, /^Stolen, lost or damaged/];

// The demo inventory has a later theft.
const EARLIER_LOSS_ORDER: DemoOrder = {
  merchant: 'IKEA',
  source: 'gmail',
  daysAgo: 400,
  items: [
    {
      name: 'Wool rug',
      category: 'home',
      unitPriceMinor: 24_900,
      removal: { daysAgo: 150, reason: 'damaged' },
    },
  ],
};

const demoScenarios: Scenario[] = [
  { name: 'export', isMain: true, taps: OPEN_TAPS, expectedText: 'has proof' },
  { name: 'export-scope', taps: [...OPEN_TAPS, /^Items, All/], expectedText: 'Items to include' },
  {
    name: 'export-missing-proof',
    taps: [...OPEN_TAPS, /^Add proof/],
    expectedText: 'most expensive',
  },
  {
    name: 'export-all-data',
    taps: ['Settings', 'Delete account', 'Export first'],
    expectedText: 'One ZIP file',
  },
  {
    name: 'export-selection',
    isMain: true,
    taps: ['Inventory', 'Select items', 'Select all'],
    expectedText: 'Mark as',
  },
  {
    name: 'export-mark-stolen',
    isMain: true,
    taps: MARK_STOLEN_TAPS,
    expectedText: 'start a claim',
  },
  {
    name: 'export-claim',
    taps: [...MARK_STOLEN_TAPS, 'Save and start a claim'],
    expectedText: 'Date of loss',
  },
  {
    name: 'export-incident',
    orders: [EARLIER_LOSS_ORDER],
    taps: CLAIM_TAPS,
    expectedText: 'on another date',
  },
  {
    name: 'export-incident-dates',
    orders: [EARLIER_LOSS_ORDER],
    taps: [...CLAIM_TAPS, /^Date of loss/],
    expectedText: 'A claim covers one incident',
  },
  {
    name: 'export-progress',
    prepare: ({ stallRequests }) => stallRequests('/exports'),
    taps: [...OPEN_TAPS, 'Create and share'],
    expectedText: 'Putting it together',
  },
  {
    name: 'export-done',
    isMain: true,
    taps: [...OPEN_TAPS, 'Create and share'],
    expectedText: 'Your report is ready',
  },
  {
    name: 'export-failed',
    prepare: ({ failRequests }) => failRequests('/exports', 'internal_error'),
    taps: [...OPEN_TAPS, 'Create and share'],
    expectedText: 'Couldn’t create your report',
  },
  {
    name: 'export-unsent',
    prepare: ({ failRequests }) => failRequests('/sync/push', 'internal_error'),
    taps: [...MARK_STOLEN_TAPS, 'Save and start a claim', 'Create and share'],
    expectedText: 'not sent yet',
  },
  {
    name: 'export-offline',
    taps: OPEN_TAPS,
    interact: ({ goOffline }) => goOffline(),
    expectedText: 'Needs connection',
  },
];

export const scenarios: Scenario[] = [
  ...demoScenarios.map((scenario) => ({ ...scenario, hasDemoInventory: true })),
  { name: 'export-empty', taps: OPEN_TAPS, expectedText: 'Nothing to export yet' },
  {
    name: 'export-loading',
    deviceState: { stalledQueryPattern: 'document from assets' },
    taps: OPEN_TAPS,
  },
  {
    name: 'export-error',
    deviceState: { failingQueryPattern: 'document from assets' },
    taps: OPEN_TAPS,
    expectedText: 'Can’t show your items',
  },
  {
    name: 'export-oversized',
    orders: [{ ...OVERSIZED_ORDER, room: OVERSIZED_ITEM.name }],
    taps: [...OPEN_TAPS, /^Items, All/, /^Hand-built/],
    expectedText: 'of this value',
  },
];
