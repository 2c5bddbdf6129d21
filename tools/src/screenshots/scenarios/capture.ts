import type { ExtractedItem, ExtractionResponse, ExtractionResult } from '@inventory/core';
import {
  drawHeadphonesPhoto,
  drawReceiptPhoto,
  SAMPLE_RECEIPT,
  type SampleFile,
} from '../samplePhotos';
import type { Scenario, ScenarioContext } from '../scenario';

const ITEM_TAPS = ['Add by photo'];
const RECEIPT_TAPS = ['Add by photo', 'Receipt'];

function buildItem(name: string, overrides: Partial<ExtractedItem>): ExtractedItem {
  const defaults = { quantity: 1, unitPriceMinor: null, isPhysical: true, confidence: 1 };
  return { name, category: 'home', ...defaults, ...overrides };
}

const HEADPHONES = buildItem('Sony WH-1000XM5 headphones', {
  category: 'electronics',
  brand: 'Sony',
  modelNumber: 'WH-1000XM5',
});

/** Stubs the extraction result, so that each state is independent of text recognition. */
function stubExtraction(
  overrides: Partial<ExtractionResult> = {},
  suggestedPrice: ExtractionResponse['suggestedPrice'] = null,
): Scenario['prepare'] {
  const result: ExtractionResult = {
    ...SAMPLE_RECEIPT,
    isPurchase: true,
    isReversal: false,
    transactionId: null,
    subtotalMinor: 24_348,
    totalMinor: 24_348,
    items: SAMPLE_RECEIPT.items.map((item) => buildItem(item.name, item)),
    ...overrides,
  };
  return async ({ stubRequests }) => {
    await stubRequests('/dev/ocr', { width: 1200, height: 1600, lines: [] });
    await stubRequests('/extractions/*', { result, suggestedPrice });
  };
}

function showInViewfinder(drawPhoto: () => Promise<SampleFile>): Scenario['prepare'] {
  return async ({ setDeviceState }) => {
    const { buffer } = await drawPhoto();
    await setDeviceState({
      viewfinderImageUrl: `data:image/jpeg;base64,${buffer.toString('base64')}`,
    });
  };
}

async function photographReceipt({ chooseFiles }: ScenarioContext): Promise<void> {
  await chooseFiles('Take photo', await drawReceiptPhoto());
}

async function photographItem({ chooseFiles }: ScenarioContext): Promise<void> {
  await chooseFiles('Take photo', await drawHeadphonesPhoto());
}

const CAMERA_SCENARIOS: Scenario[] = [
  {
    name: 'capture-receipt',
    isMain: true,
    prepare: showInViewfinder(() => drawReceiptPhoto(0.75)),
    taps: RECEIPT_TAPS,
    expectedText: 'Fit the whole receipt',
  },
  {
    name: 'capture-permission',
    deviceState: { cameraPermission: 'undetermined' },
    taps: ITEM_TAPS,
    expectedText: 'Use your camera',
  },
  {
    name: 'capture-denied',
    isMain: true,
    deviceState: { cameraPermission: 'denied' },
    taps: ITEM_TAPS,
    expectedText: 'Camera access is off',
  },
  {
    name: 'capture-no-camera',
    deviceState: { hasCamera: false },
    taps: RECEIPT_TAPS,
    expectedText: 'No camera available',
  },
  {
    name: 'capture-offline',
    prepare: showInViewfinder(() => drawHeadphonesPhoto(0.75)),
    taps: ITEM_TAPS,
    interact: ({ goOffline }) => goOffline(),
    expectedText: 'Needs connection',
  },
  {
    name: 'capture-reading',
    isMain: true,
    prepare: ({ stallRequests }) => stallRequests('/dev/ocr'),
    taps: RECEIPT_TAPS,
    interact: photographReceipt,
    expectedText: 'Reading…',
  },
];

const ITEM_SCENARIOS: Scenario[] = [
  {
    name: 'capture-item-form',
    isMain: true,
    prepare: stubExtraction({ items: [HEADPHONES] }, { amountMinor: 22_900, currency: 'USD' }),
    taps: ITEM_TAPS,
    interact: photographItem,
    expectedText: 'These sell for about',
  },
  {
    name: 'capture-item-unreadable',
    prepare: stubExtraction({ items: [] }),
    taps: ITEM_TAPS,
    interact: photographItem,
    expectedText: 'We couldn’t find an item',
  },
  {
    name: 'capture-next-item',
    isMain: true,
    prepare: stubExtraction({ items: [{ ...HEADPHONES, unitPriceMinor: 34_999 }] }),
    taps: ITEM_TAPS,
    async interact(context) {
      await photographItem(context);
      await context.tapControl('About 1 year ago');
      await context.fillField('Room', 'Living room');
      await context.tapControl('Save');
    },
    expectedText: '1 item added',
  },
];

const RECEIPT_STEPS = {
  prepare: stubExtraction(),
  taps: RECEIPT_TAPS,
  interact: photographReceipt,
};

const RECEIPT_SCENARIOS: Scenario[] = [
  { ...RECEIPT_STEPS, name: 'receipt-form', isMain: true, expectedText: '3 items found' },
  {
    ...RECEIPT_STEPS,
    name: 'receipt-form-mismatch',
    isMain: true,
    prepare: stubExtraction({
      items: [
        buildItem('Hand-forged cast iron garden gate '.repeat(4).slice(0, 120), {
          unitPriceMinor: 123_456_789,
        }),
        buildItem('Paint roller', {}),
        buildItem('Trail mix', { category: 'other', unitPriceMinor: 449, isPhysical: false }),
      ],
    }),
    expectedText: 'more than the receipt’s subtotal',
  },
  {
    ...RECEIPT_STEPS,
    name: 'receipt-form-edit-row',
    isMain: true,
    async interact(context) {
      await photographReceipt(context);
      await context.tapControl(/^LED work light,/);
    },
    expectedText: 'Price each',
  },
  {
    ...RECEIPT_STEPS,
    name: 'receipt-form-duplicate',
    async interact(context) {
      await photographReceipt(context);
      for (const name of ['Save 3 items', 'Add', ...RECEIPT_TAPS]) {
        await context.tapControl(name);
      }
      await photographReceipt(context);
    },
    expectedText: 'You may have added this already',
  },
  {
    ...RECEIPT_STEPS,
    name: 'receipt-form-failed',
    prepare: ({ failRequests }) => failRequests('/dev/ocr', 'internal_error'),
    expectedText: 'We couldn’t',
  },
  {
    ...RECEIPT_STEPS,
    name: 'receipt-form-offline',
    async interact(context) {
      await context.goOffline();
      await photographReceipt(context);
      await context.tapControl('Save');
    },
    expectedText: 'Needs connection to read this photo',
  },
];

export const scenarios = [...CAMERA_SCENARIOS, ...ITEM_SCENARIOS, ...RECEIPT_SCENARIOS];
