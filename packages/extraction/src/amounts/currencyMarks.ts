/** The codes that shops print. ISO codes that are also words (ALL, CUP, PEN, TOP) are left out. */
export const CURRENCY_CODES = `AED ARS AUD BGN BHD BRL CAD CHF CLP CNY COP CZK DKK EGP EUR GBP HKD
  HUF IDR ILS INR ISK JOD JPY KES KRW KWD MXN MYR NGN NOK NZD OMR PHP PKR PLN QAR RON RUB SAR SEK
  SGD THB TND TRY TWD UAH USD VND ZAR`.split(/\s+/);

/** The currencies that a symbol can stand for, the most common first. */
export const CURRENCIES_BY_SYMBOL: Record<string, string[]> = {
  $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD', 'TWD', 'ARS', 'CLP', 'COP'],
  kr: ['SEK', 'NOK', 'DKK', 'ISK'],
  'kr.': ['DKK', 'NOK', 'SEK', 'ISK'],
  '¥': ['JPY', 'CNY'],
  '￥': ['JPY', 'CNY'],
  円: ['JPY'],
  '€': ['EUR'],
  Euro: ['EUR'],
  euro: ['EUR'],
  euros: ['EUR'],
  '£': ['GBP'],
  US$: ['USD'],
  'US $': ['USD'],
  C$: ['CAD'],
  CA$: ['CAD'],
  CDN$: ['CAD'],
  A$: ['AUD'],
  AU$: ['AUD'],
  'AU $': ['AUD'],
  NZ$: ['NZD'],
  HK$: ['HKD'],
  S$: ['SGD'],
  NT$: ['TWD'],
  MX$: ['MXN'],
  R$: ['BRL'],
  'Fr.': ['CHF'],
  '₹': ['INR'],
  Rs: ['INR', 'PKR'],
  'Rs.': ['INR', 'PKR'],
  RM: ['MYR'],
  RMB: ['CNY'],
  Rp: ['IDR'],
  '₩': ['KRW'],
  '₪': ['ILS'],
  '₺': ['TRY'],
  '₽': ['RUB'],
  '₴': ['UAH'],
  '₱': ['PHP'],
  '₫': ['VND'],
  '฿': ['THB'],
  zł: ['PLN'],
  Kč: ['CZK'],
};

/** Country domains that decide between the currencies of one symbol. */
export const CURRENCY_BY_TOP_LEVEL_DOMAIN = new Map(
  Object.entries({
    ar: 'ARS',
    au: 'AUD',
    ca: 'CAD',
    cl: 'CLP',
    cn: 'CNY',
    dk: 'DKK',
    hk: 'HKD',
    is: 'ISK',
    jp: 'JPY',
    mx: 'MXN',
    no: 'NOK',
    nz: 'NZD',
    pk: 'PKR',
    se: 'SEK',
    sg: 'SGD',
    tw: 'TWD',
    us: 'USD',
  }),
);

/** @param mark - A symbol or an ISO 4217 code. */
export function listCurrencies(mark: string): string[] {
  return CURRENCIES_BY_SYMBOL[mark] ?? [mark];
}
