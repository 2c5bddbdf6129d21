import { findFirstId } from '../../fields/transactionId';
import { createPhraseSet, type PhraseSet } from '../../labels/phraseSet';
import type { Line } from '../../normalize/line';
import { extendLabels } from '../vocabulary';

/** The document's own number comes first, and the card terminal's references last. */
const LABEL_TIERS = [
  createPhraseSet(
    `receipt, rcpt, rec, invoice, inv, bill, doc, document, slip, cash sale, cash sales`,
    `belegnummer, bon, bonnr, bonnummer, kassenbon, rechnung, rechnungsnummer, rechnungsnr,
    quittung, ticket, facture, factura, factura simplificada, documento, scontrino, factuur,
    factuurnummer`,
  ),
  createPhraseSet('transaction, trans, tran, trn, trx, txn, transaktion, transactie'),
  extendLabels(['orderId', 'receiptId'], 'tc, rfn, check, chk'),
  createPhraseSet('tr, ref'),
];

const BARE_NUMBER_PATTERN = /^(?:no|nr)\.? ?: ?([A-Z\d/-]{0,20}\d{3})\b/i;

/** Returns the labelled rows. Each is followed by the next row only if it has no number itself. */
function listLabelledTexts(lines: Line[], labels: PhraseSet): string[] {
  return lines.flatMap(({ text, key }, index) => {
    const nextText = lines[index + 1]?.text ?? '';
    const isValueBelow = /(?:[:#]|\bno\.?|number)$/i.test(text) && !nextText.includes(' ');
    // OCR reads the number sign in "TRN#1622" as a dollar sign.
    const labelledText = text.replace(/(?<=\p{L})\$(?=\d{3})/gu, '#');
    return labels.matchesPart(key) ? [labelledText, isValueBelow ? nextText : ''] : [];
  });
}

export function findReceiptId(lines: Line[]): string | null {
  const ids = [
    ...LABEL_TIERS.map((labels) => findFirstId(listLabelledTexts(lines, labels), labels)),
    ...lines.map(({ text }) => BARE_NUMBER_PATTERN.exec(text)?.[1]),
  ];
  return ids.find(Boolean) ?? null;
}
