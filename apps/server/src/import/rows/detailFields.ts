import { CATEGORY_LABELS, CONDITION_LABELS } from '@inventory/core';
import { MARKET_PRICE_SOURCE_LABELS } from '../../export/inventoryCsvLabels';
import type { AssetDetails } from '../../purchases/incomingOrder';
import type { RowReader } from './rowReader';
import { readStatusFields, type DateRange } from './statusFields';

/** A Homebox location is a path, such as "Home / Garage". */
function readRoom({ format, readText }: RowReader): string | null {
  const room = readText('room');
  if (room === null || format !== 'homebox') {
    return room;
  }
  return room
    .split('/')
    .map((segment) => segment.trim())
    .join(' / ');
}

function readMarketPrice(reader: RowReader): AssetDetails {
  const marketPrice = {
    marketPriceMinor: reader.readAmount('marketPrice'),
    marketPriceDate: reader.readDate('marketPriceDate'),
    marketPriceSource: reader.readLabel('marketPriceSource', MARKET_PRICE_SOURCE_LABELS),
  };
  return Object.values(marketPrice).includes(null) ? {} : marketPrice;
}

/** An optional cell that does not fit its field, such as a "lifetime" warranty, goes in the notes. */
export function readDetails(reader: RowReader, dateRange: DateRange): AssetDetails {
  const { readText, readAmount, describeCell } = reader;
  const category = reader.readLabel('category', CATEGORY_LABELS);
  const condition = reader.readLabel('condition', CONDITION_LABELS);
  const warrantyEndDate = reader.readDate('warrantyEndDate');
  const replacementCostMinor = readAmount('replacementCost');
  const manualValueMinor = readAmount('manualValue');
  const statusFields = readStatusFields(reader, dateRange);
  const noteLines = [
    readText('description'),
    readText('notes'),
    statusFields.notes,
    condition === null && describeCell('condition'),
    warrantyEndDate === null && describeCell('warrantyEndDate'),
    replacementCostMinor === null && describeCell('replacementCost'),
    manualValueMinor === null && describeCell('manualValue'),
  ];
  return {
    room: readRoom(reader),
    brand: readText('brand'),
    modelNumber: readText('modelNumber'),
    serialNumber: readText('serialNumber'),
    condition,
    warrantyEndDate,
    replacementCostMinor,
    manualValueMinor,
    ...(category && { category }),
    ...readMarketPrice(reader),
    ...statusFields,
    notes: noteLines.filter(Boolean).join('\n'),
  };
}
