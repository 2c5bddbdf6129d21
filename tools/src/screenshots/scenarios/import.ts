import type { Scenario, ScenarioContext } from '../scenario';

type SampleFile = { name: string; lines: string[] };

const IMPORT_TAPS = ['Add', 'Import a file'];

const AMAZON_FILE: SampleFile = {
  name: 'Retail.OrderHistory.1.csv',
  lines: [
    'Website,Order ID,Order Date,Currency,Unit Price,ASIN,Quantity,Order Status,Product Name',
    ...[
      '2025-11-28T18:04:11Z,USD,328,B01,1,Closed,Sony WH-1000XM5 Wireless Headphones',
      '2025-07-09T15:30:00Z,USD,89.95,B02,1,Closed,Lodge Enameled Dutch Oven',
      '2024-12-02T20:12:45Z,USD,24.99,B03,3,Closed,Merino Hiking Socks',
      '2024-05-18T16:00:09Z,USD,169.99,B04,1,Closed,LEGO Botanical Garden Set',
      '2023-03-21T17:41:30Z,USD,123456789,B05,1,Closed,Antique Platinum and Diamond Necklace with Matching Earrings in the Original Velvet Presentation Case from the Paris Shop',
      '2022-02-14T19:22:02Z,USD,Not Available,B06,1,Closed,Cordless Drill Kit',
      '2025-10-03T14:10:00Z,USD,18.49,B07,2,Closed,Organic Whole Bean Coffee',
      '2025-08-15T14:10:00Z,USD,12.99,B08,1,Closed,The Quiet Harbor (Kindle Edition)',
      '2024-12-20T14:10:00Z,USD,50,B09,1,Closed,Amazon Gift Card',
      '2024-06-11T14:10:00Z,USD,189,B10,1,Closed,Single Malt Whisky',
      '2024-01-05T14:10:00Z,USD,45,B11,0,Cancelled,Desk Lamp',
    ].map((line, index) => `Amazon.com,112-5550000-${1_000_000 + index},${line}`),
  ],
};

const TYPED_FILE: SampleFile = {
  name: 'Our things.csv',
  lines: [
    'Item,Price,Bought,Room',
    'Sofa,899.00,03/04/2022,Living room',
    'Floor lamp,ask Sam,05/06/2023,Living room',
    'Road bike,1250.00,last spring,Garage',
    ',45.00,01/02/2024,Office',
    'Desk, oak,320.00,07/08/2021,Office',
    'Total,2514.00,,',
  ],
};

const UNFAMILIAR_FILE: SampleFile = {
  name: 'Workshop stock.csv',
  lines: [
    'Entry Name,Price,Logged,On hand,Folder,Notes',
    'Bench grinder,79.00,28/08/2025,2,Workshop,Spare wheel in the drawer',
  ],
};

function chooseFile({ chooseFiles }: ScenarioContext, { name, lines }: SampleFile): Promise<void> {
  return chooseFiles('Choose a file', {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

/** Returns the steps that choose `file` and then tap each of `controlNames`. */
function createSteps(
  file: SampleFile,
  ...controlNames: (string | RegExp)[]
): Pick<Scenario, 'taps' | 'interact'> {
  return {
    taps: IMPORT_TAPS,
    async interact(context) {
      await chooseFile(context, file);
      for (const controlName of controlNames) {
        await context.tapControl(controlName);
      }
    },
  };
}

export const scenarios: Scenario[] = [
  { name: 'import-pick', isMain: true, taps: IMPORT_TAPS, expectedText: 'Any spreadsheet' },
  {
    name: 'import-offline',
    taps: IMPORT_TAPS,
    interact: ({ goOffline }) => goOffline(),
    expectedText: 'Needs connection',
  },
  {
    name: 'import-progress',
    prepare: ({ stallRequests }) => stallRequests('/imports?fileName=*'),
    ...createSteps(AMAZON_FILE),
    expectedText: 'Reading your file',
  },
  {
    name: 'import-unreadable',
    ...createSteps({ name: 'Your Orders.zip', lines: ['PK\x03\x04'] }),
    expectedText: 'It may be damaged',
    expectedConsoleError: /status of 422/,
  },
  {
    name: 'import-preview',
    isMain: true,
    ...createSteps(AMAZON_FILE),
    expectedText: 'Ready to add',
  },
  {
    name: 'import-preview-error',
    prepare: ({ failRequests }) => failRequests('/imports/*/preview'),
    ...createSteps(AMAZON_FILE),
    expectedText: 'Can’t show the preview',
  },
  {
    name: 'import-preview-expired',
    prepare: ({ failRequests }) => failRequests('/imports/*/preview', 'not_found'),
    ...createSteps(AMAZON_FILE),
    expectedText: 'has expired',
  },
  {
    name: 'import-rows-added',
    isMain: true,
    ...createSteps(AMAZON_FILE, 'Ready to add'),
    expectedText: 'Merino Hiking Socks',
  },
  {
    name: 'import-rows-food',
    ...createSteps(AMAZON_FILE, 'Food or digital', 'Single Malt Whisky'),
    expectedText: 'We guessed',
  },
  {
    name: 'import-question',
    isMain: true,
    ...createSteps(TYPED_FILE),
    expectedText: 'Which day is',
  },
  {
    name: 'import-question-answered',
    ...createSteps(TYPED_FILE, 'Day first'),
    expectedText: 'Import 1 item',
  },
  {
    name: 'import-rows-invalid',
    ...createSteps(TYPED_FILE, 'Day first', 'Can’t be read'),
    expectedText: 'isn’t a price',
  },
  {
    name: 'import-columns',
    isMain: true,
    ...createSteps(UNFAMILIAR_FILE),
    expectedText: 'The essentials',
  },
  {
    name: 'import-columns-sheet',
    ...createSteps(UNFAMILIAR_FILE, 'Purchase date'),
    expectedText: 'Which column is it in?',
  },
  {
    name: 'import-done',
    isMain: true,
    ...createSteps(AMAZON_FILE, /^Import \d/),
    expectedText: 'items imported',
  },
  {
    name: 'import-undo',
    ...createSteps(AMAZON_FILE, /^Import \d/, 'Undo import'),
    expectedText: 'Undo this import?',
  },
  {
    name: 'import-undone',
    ...createSteps(AMAZON_FILE, /^Import \d/, 'Undo import', 'Delete items'),
    expectedText: 'Back as it was',
  },
  {
    name: 'import-earlier',
    ...createSteps(AMAZON_FILE, /^Import \d/, 'See your inventory', ...IMPORT_TAPS),
    expectedText: 'Earlier imports',
  },
];
