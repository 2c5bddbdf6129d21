import { findFirstId } from '../../fields/transactionId';
import { createPhraseSet } from '../../labels/phraseSet';
import type { Line } from '../../normalize/line';
import { extendLabels } from '../vocabulary';

/** The document's own number comes first, and the card terminal's references last. */
const LABEL_TIERS = [
  createPhraseSet(
    `receipt, rcpt, invoice, inv, bill, doc, document, slip, cash sale, cash sales`,
    `belegnummer, bon, bonnr, bonnummer, kassenbon, rechnung, rechnungsnummer, rechnungsnr, quittung,
    ticket, facture, factura, factura simplificada, documento, scontrino, factuur, factuurnummer`,
  ),
  createPhraseSet('transaction, trans, tran, trn, trx, txn, transaktion, transactie'),
  extendLabels(['orderId', 'receiptId'], 'tc, rfn, check, chk'),
  createPhraseSet('tr, ref'),
];

export function findReceiptId(lines: Line[]): string | null {
  // OCR reads the number sign in "TRN#1622" as a dollar sign.
  const texts = lines.map(({ text }) => text.replace(/(?<=\p{L})\$(?=\d{3})/gu, '#'));
  for (const labels of LABEL_TIERS) {
    const id = findFirstId(
      texts.flatMap((text, index) =>
        labels.matchesPart(lines[index]?.key ?? '') ? [text, ''] : [],
      ),
      labels,
    );
    if (id !== null) {
      return id;
    }
  }
  return null;
}
