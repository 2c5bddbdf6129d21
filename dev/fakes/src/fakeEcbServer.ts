import type { CalendarDate } from '@inventory/core';
import { createBundledRateTable } from '@inventory/server/exchangeRates/rateTable';
import { startHttpServer } from '@inventory/server/http/httpServer';

const HOST = '127.0.0.1';

const ECB_CURRENCIES = `
  USD JPY CZK DKK GBP HUF PLN RON SEK CHF ISK NOK TRY AUD BRL
  CAD CNY HKD IDR ILS INR KRW MXN MYR NZD PHP SGD THB ZAR
`
  .trim()
  .split(/\s+/);

type EcbResponse = { status: number; body: string };

type FakeEcbServer = { url: string; close: () => Promise<void> };

/** Returns `eurofxref-daily.xml` with the bundled rates, except for those in `rateOverrides`. */
export function createEcbResponse(
  date: CalendarDate,
  rateOverrides: Record<string, number> = {},
): EcbResponse {
  const unitsPerEuro = { ...createBundledRateTable().getRates().unitsPerEuro, ...rateOverrides };
  const rateElements = ECB_CURRENCIES.map(
    (currency) => `<Cube currency='${currency}' rate='${String(unitsPerEuro[currency])}'/>`,
  );
  const body = `<?xml version="1.0" encoding="UTF-8"?>
    <gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
      <gesmes:subject>Reference rates</gesmes:subject>
      <Cube><Cube time='${date}'>${rateElements.join('\n')}</Cube></Cube>
    </gesmes:Envelope>`;
  return { status: 200, body };
}

/** Starts an HTTP server on a free port that answers every request with `getResponse()`. */
export async function startFakeEcbServer(getResponse: () => EcbResponse): Promise<FakeEcbServer> {
  const { port, close } = await startHttpServer(
    (_request, response) => {
      const { status, body } = getResponse();
      response.writeHead(status, { 'Content-Type': 'text/xml' }).end(body);
    },
    HOST,
    0,
  );
  return { url: `http://${HOST}:${port}/eurofxref-daily.xml`, close };
}
