import type { RowReader } from './rowReader';

export const AMAZON_MERCHANT = 'Amazon';

/** Every site except the American and the Canadian one shows prices with VAT. */
const VAT_WEBSITE_PATTERN = /^(?:www\.)?amazon\.(?!com$|ca$)/i;
const DIGITAL_ORDER_ID_PATTERN = /^D\d\d-/;

/** Converts Amazon's "Unit Price", which excludes VAT and the line's discount, to the price paid. */
export function calculateAmazonUnitPrice(
  reader: RowReader,
  netPriceMinor: number,
  quantity: number,
): number {
  const hasVat = VAT_WEBSITE_PATTERN.test(reader.readText('website') ?? '');
  const vatMinor = hasVat ? (reader.readAmount('unitTax') ?? 0) : 0;
  const discountCell = reader.readText('lineDiscount') ?? '0';
  const discountMinor = Math.abs(reader.parser.parseAmount(discountCell, reader.currency) ?? 0);
  return Math.max(0, Math.round(netPriceMinor + vatMinor - discountMinor / quantity));
}

export function isAmazonDigitalOrder({ format, readText }: RowReader): boolean {
  return format === 'amazon' && DIGITAL_ORDER_ID_PATTERN.test(readText('transactionId') ?? '');
}
