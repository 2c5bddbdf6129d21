import { findFirstId } from '../../fields/transactionId';
import { createKey, createPhraseSet, type PhraseSet } from '../../labels/phraseSet';
import { joinCells, listColumnFields, type PrintedRow } from '../rows/printedRows';
import { correctLabelSpelling } from '../spelling';
import { extendLabels } from '../vocabulary';

type Field = { printedText: string; text: string; key: string };

/** The document's own number comes first, and the card terminal's references last. */
const LABEL_TIERS = [
  createPhraseSet(
    `receipt, rcpt, rec, invoice, inv, bill, doc, document, slip, cash sale, cash sales, sale no,
    sales no, docket, memo`,
    `belegnummer, bon, bonnr, bonnummer, kassenbon, rechnung, rechnungsnummer, rechnungsnr,
    quittung, ticket, facture, factura, simplificada, boleta, documento, scontrino, factuur,
    factuurnummer, fatura, folio, nfc e, kvitto*, *kvittering, kuitti, doklad, fis`,
  ),
  createPhraseSet('transaction, trans, tran, trn, trx, txn, transaktion, transactie'),
  extendLabels(['orderId', 'receiptId'], 'tc, rfn, check, chk'),
  createPhraseSet('tr, ref, beleg, nro'),
];

const BARE_NUMBER_PATTERN = /^(?:no|nr)\.? ?: ?([A-Z\d/-]{0,20}\d{3})\b/i;
/** The space after the series in "No: CS 10012". */
const SERIES_SPACE_PATTERN = / (?<=[:#] ?[A-Z]{1,3} )(?=[A-Z]*\d{3})/g;
const DIGIT_GROUPS_PATTERN = /\b\d{4}(?: \d{4}){2,}(?: \d{1,3}$)?(?= |$)/g;

function correctLabelWord(word: string): string {
  const key = correctLabelSpelling(word.toLowerCase());
  const isLabel = key === 'no' || LABEL_TIERS.some((labels) => labels.matchesWhole(key));
  return isLabel && key !== word.toLowerCase() ? key : word;
}

/** Restores misread labels, and removes the spaces inside an ID. */
function normalizeField(text: string): string {
  return (
    text
      .replace(/\b[a-z]\w+(?=[ .:#])/gi, correctLabelWord)
      // OCR reads the number sign in "TRN#1622" as a dollar sign.
      .replace(/(?<=\p{L})\$(?=\d{3})/gu, '#')
      .replace(SERIES_SPACE_PATTERN, '')
      .replace(DIGIT_GROUPS_PATTERN, (digits) => digits.replaceAll(' ', ''))
  );
}

/** A field's value is beside its label or below it. */
function listFields(rows: PrintedRow[]): Field[] {
  return rows
    .flatMap((row, index) => {
      const text = joinCells(row);
      const nextText = joinCells(rows[index + 1] ?? []);
      const isValueBelow = /(?:[:#]|\bno\.?|number)$/i.test(text) && !nextText.includes(' ');
      return [
        isValueBelow ? `${text} ${nextText}` : text,
        ...listColumnFields(row, rows[index + 1]),
      ];
    })
    .map((printedText) => {
      const text = normalizeField(printedText);
      return { printedText, text, key: createKey(text) };
    });
}

/** Returns the ID as printed, with its spaces. */
function readFieldId({ printedText, text, key }: Field, labels: PhraseSet): string | null {
  const id = labels.matchesPart(key) ? findFirstId([text], labels) : null;
  return id && (new RegExp(Array.from(id).join(' ?')).exec(printedText)?.[0] ?? id);
}

/** After another cell, which may be "GST" or "Tel", "No" must label a number with a series. */
function findBareNumber(row: PrintedRow): string | undefined {
  const lastCellId = BARE_NUMBER_PATTERN.exec(row.at(-1)?.text ?? '')?.[1] ?? '';
  return /^[A-Z]/.test(lastCellId) ? lastCellId : BARE_NUMBER_PATTERN.exec(joinCells(row))?.[1];
}

export function findReceiptId(rows: PrintedRow[]): string | null {
  const fields = listFields(rows);
  const ids = [
    ...LABEL_TIERS.flatMap((labels) => fields.map((field) => readFieldId(field, labels))),
    ...rows.map(findBareNumber),
  ];
  return ids.find(Boolean) ?? null;
}
