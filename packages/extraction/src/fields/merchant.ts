import { MAX_SHORT_TEXT_LENGTH } from '@inventory/core';
import { getDomain } from 'tldts';

import { createKey, createPhraseSet } from '../labels/phraseSet';
import type { Line } from '../normalize/line';
import { isPlausibleName, removeSenderRoles, trimName } from './merchantName';
import { findPayee, findPrintedName } from './printedMerchant';

/** `name` is the display name. Either field is empty when the header lacks it. */
export type Sender = { name: string; address: string };

export type MerchantEvidence = { sender: Sender | null; subject: string; lines: Line[] };

/** `isPayee` is true when a payment service issued the document and `name` is whom it paid. */
export type Merchant = { name: string; isPayee: boolean };

const PAYMENT_SERVICES = createPhraseSet('paypal, klarna, afterpay, clearpay, affirm, amazon pay');
/** Domains from which many shops, or people, send. */
const SHARED_DOMAINS = createPhraseSet(`shopify*, myshopify, squarespace*, squareup, stripe, wix*,
  bigcommerce, bigcartel, ecwid, sumup, sendgrid, amazonses, gmail, googlemail, outlook, hotmail,
  yahoo, icloud, appleid`);

function findDomainName(address: string): string | undefined {
  const domain = getDomain(address.slice(address.indexOf('@') + 1));
  if (domain === null || SHARED_DOMAINS.matchesStart(createKey(domain))) {
    return undefined;
  }
  return domain.charAt(0).toUpperCase() + domain.slice(1);
}

/** Returns the sender's name, else its domain, else a name printed in the document. */
export function findMerchant({ sender, subject, lines }: MerchantEvidence): Merchant | null {
  const { name = '', address = '' } = sender ?? {};
  const issuer =
    [removeSenderRoles(name), findDomainName(address)].find(isPlausibleName) ??
    findPrintedName(subject, lines);
  if (issuer === undefined) {
    return null;
  }
  const payee = PAYMENT_SERVICES.matchesPart(createKey(issuer))
    ? findPayee(subject, lines)
    : undefined;
  return {
    name: trimName(payee ?? issuer).slice(0, MAX_SHORT_TEXT_LENGTH),
    isPayee: payee !== undefined,
  };
}
