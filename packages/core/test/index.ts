import { randomUUID } from 'node:crypto';
import { ASSET_DEFAULTS, createAttachmentId, createSnapshot } from '../src';

export function buildPurchase(overrides = {}) {
  return {
    id: randomUUID(),
    source: 'manual',
    merchant: 'Northside Hardware',
    orderDate: '2026-01-08',
    transactionId: null,
    currency: 'USD',
    totalMinor: null,
    gmailUrl: null,
    createdAt: '2026-01-08T12:00:00.000Z',
    ...overrides,
  };
}

export function buildAsset(overrides = {}) {
  return {
    ...ASSET_DEFAULTS,
    id: randomUUID(),
    purchaseId: randomUUID(),
    name: 'Laptop',
    category: 'electronics',
    unitPriceMinor: 100_000,
    currency: 'USD',
    purchaseDate: '2026-01-08',
    createdAt: '2026-01-08T12:00:00.000Z',
    ...overrides,
  };
}

export function buildSnapshot({ assetId, date, ...overrides }) {
  return createSnapshot(assetId, date, { ...ASSET_DEFAULTS, ...overrides });
}

export function buildAttachment({ parentId, fileId = randomUUID(), ...overrides }) {
  return {
    id: createAttachmentId(parentId, fileId),
    kind: 'photo',
    parentId,
    fileId,
    contentType: 'image/jpeg',
    isUploaded: true,
    createdAt: '2026-01-08T12:00:00.000Z',
    ...overrides,
  };
}

export function buildMutation(input) {
  return {
    id: randomUUID(),
    createdAt: '2027-01-08T12:00:00.000Z',
    localDate: '2027-01-08',
    ...input,
  };
}

/** Each element of `assets` holds the overrides of one new asset. */
export function buildCreatePurchase({ purchase = {}, assets = [{}], attachments = [] } = {}) {
  const { id, source, merchant, orderDate, transactionId, currency, totalMinor } =
    buildPurchase(purchase);
  return buildMutation({
    type: 'createPurchase',
    purchase: { id, source, merchant, orderDate, transactionId, currency, totalMinor },
    assets: assets.map((overrides) => ({
      id: randomUUID(),
      name: 'Laptop',
      category: 'electronics',
      unitPriceMinor: 100_000,
      ...overrides,
    })),
    attachments,
  });
}
