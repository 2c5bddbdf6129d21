import type { Timestamp } from '@inventory/core';
import { DateTime } from 'luxon';

/**
 * The subject words of orders, receipts, refunds and cancellations, in each language that the parser
 * reads. Gmail matches whole words, so inflections and compounds are listed.
 */
const SUBJECT_WORDS_BY_LANGUAGE = {
  en: 'order ordered receipt invoice purchase refund refunded',
  de: `bestellung bestellt bestellbestätigung bestelleingang auftragsbestätigung kaufbestätigung
    einkauf rechnung beleg quittung erstattung rückerstattung stornierung`,
  fr: 'commande commandé achat facture reçu remboursement',
  es: 'pedido compra factura recibo reembolso',
  it: 'ordine ordinato acquisto fattura ricevuta rimborso',
  nl: `bestelling besteld bestelbevestiging orderbevestiging aankoop factuur betaalbewijs
    terugbetaling`,
};

const SUBJECT_WORDS = Object.values(SUBJECT_WORDS_BY_LANGUAGE).flatMap((words) =>
  words.split(/\s+/),
);

// Braces mean OR. Gmail's own category misses receipts on some accounts.
const PURCHASE_QUERY = `{category:purchases subject:(${SUBJECT_WORDS.join(' OR ')})} -in:sent -in:drafts`;

/** @param searchStartAt - The earliest arrival time to match, or null for no limit. */
export function createPurchaseQuery(searchStartAt: Timestamp | null): string {
  if (searchStartAt === null) {
    return PURCHASE_QUERY;
  }
  // Gmail would read a calendar date as midnight in Pacific time.
  return `${PURCHASE_QUERY} after:${DateTime.fromISO(searchStartAt).toUnixInteger()}`;
}
