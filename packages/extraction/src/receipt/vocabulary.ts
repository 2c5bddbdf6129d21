import { CURRENCY_CODES } from '../amounts/currencyMarks';
import { compileLabels, LANGUAGES } from '../labels/labels';
import type { Language } from '../labels/language';
import { createPhraseSet, type PhraseSet } from '../labels/phraseSet';

/** Adds the wording of till receipts to the named lists, which emails use too. */
export function extendLabels(listNames: (keyof Language)[], ...phraseLists: string[]): PhraseSet {
  const sharedLists = LANGUAGES.flatMap((language) => listNames.map((name) => language[name]));
  return createPhraseSet(...sharedLists, ...phraseLists);
}

export const SUBTOTAL_LABELS = extendLabels(
  ['subtotal'],
  `subtot, subttl, sub ttl, net sales, gross amount, gross amt, untaxed amount, total excl*,
  sales excl*, amount excl*, amt excl*`,
  'zw summe, zwsumme, nettowarenwert, delsumma, ara toplam, harga jual',
);

export const AMOUNT_DUE_LABELS = createPhraseSet(
  `balance due, amount due, total due, to pay, payable, net amount, net amt, nett, bill amount,
  total rounded, rounded total, total after, total with, total gst incl*, total vat incl*,
  total tax incl*`,
  'zu zahlen, zahlbetrag, à payer, a pagar, da pagare, te betalen, att betala, å betale',
);

export const TOTAL_LABELS = extendLabels(
  ['grandTotal', 'total'],
  `tot, ttl, balance, bal, bonsumme, totalt, summa, suma, sum, i alt, yhteensä, razem, celkem,
  összesen, toplam, jumlah, 合計, 合计`,
);

export const TAX_LABELS = extendLabels(
  ['tax'],
  'tax1, tax2, taxable, cgst, sgst, igst, cess, sst, tps, tvq, tvh, mws, moms, mva, ptu, ppn',
  'vatable, imponible, imponibile, opodatk*, alv, dph, kdv, topkdv',
);

export const PAYMENT_LABELS = extendLabels(
  ['payment'],
  `tend, tender*, received, debit, credit, card, charge, master, mcard, maestro, eftpos, eft,
  nets, twint, interac, contactless, upi, ebt`,
  `bar, bargeld, barzahlung, gegeben, geg, karte, ec, girocard, kreditkarte,
  kartenzahlung, espèces, cb, efectivo, tarjeta, entregado, contanti, contante, bancomat, pin,
  pinnen, contant, kontant, kort, tunai, bankomat, bankkort, dankort, dinheiro, cartão,
  multibanco, gotówka, karta, hotovost, nakit, kredi`,
);

/** They precede a "balance due" that is less than the total. */
export const PREPAYMENT_LABELS = createPhraseSet(
  'payments, deposit paid, deposit received, less deposit, down payment, anzahlung, acompte',
);

/** A card slip's label for the payment. In "total amount", the other word decides. */
export const AMOUNT_LABELS = createPhraseSet('amount, betrag');

export const CHANGE_LABELS = createPhraseSet(
  `change, rückgeld, rueckgeld, zurück, wechselgeld, rendu, monnaie, cambio, resto, wisselgeld,
  terug, troco, reszta, kembali, baki`,
);

export const ROUNDING_LABELS = createPhraseSet(
  'rounding, round off, round adj, rnd, rundung, arrondi, redondeo, arrotondamento, afronding',
);

export const DISCOUNT_LABELS = extendLabels(
  ['discount'],
  `disc, dsc, cpn, markdown, multibuy, price cut, price match, instant sav*`,
  'preisvorteil, *nachlass, reduziert, dto, rebaja, voordeel',
);

export const GIFT_CARD_LABELS = createPhraseSet('gift card, gift certificate, gift voucher');

export const VOID_LABELS = createPhraseSet(
  `void, voided, cancelled, canceled, item correct*, *storno, annul*, anulado, anulación,
  correctie`,
);

/** Labels of amounts that were not charged. */
export const REMARK_LABELS = extendLabels(
  ['formerPriceLabel'],
  `return value, comparable value, mrp, item price, itemprice, yousave, new price, sale price,
  final price, your price, our price, net price, member price, unit price, price after,
  total includes, total qty, tot qty, total quantity, items sold, item count, number of items,
  points, qualifying, opening balance, closing balance, remaining balance, card balance`,
  `normalpreis, alter preis, neuer preis, originalpreis, avp, punkte, prix initial, nouveau prix,
  dont, normale prijs`,
);

/** Labels of the store's, the till's and the customer's details. */
export const FIELD_LABELS = extendLabels(
  ['orderId', 'receiptId', 'idQualifier', 'attribute', 'productCode'],
  `tel, telephone, phone, ph, fax, store, st, branch, till, reg, register, pos, terminal, lane,
  op, tran, trn, bill, check, table, date, time, member, customer, name, server, staff, user,
  payment, terms, address, gst, vat, abn, gstin, serial, s/n, imei, art, article, sale, sales,
  tax, cash, simplified, copy, duplicate, original, official`,
  `telefon, filiale, kasse, bon, datum, ust, uid, steuernummer, seriennr, quittung, kassenbon,
  kassenzettel, barverkauf, verkauf, caisse, ticket, vente, siret, caja, cif, nif, venta,
  simplificada, cassa, documento commerciale, kassa, kassabon`,
);

/** Words that occur in the header and never in a product's name. */
export const HEADER_WORDS = createPhraseSet(
  `cashier, associate, salesperson, operator, manager, served by, welcome, thank you, thanks, www,
  receipt, invoice, return policy, sdn bhd, gmbh, ltd, llc`,
  `kassierer*, bediener, bediente, willkommen, danke, vielen dank, bienvenue, merci, gracias,
  grazie, welkom, bedankt`,
);

export const STREET_WORDS = createPhraseSet(
  `street, road, rd, avenue, ave, blvd, boulevard, hwy, highway, pkwy, parkway, suite, mall,
  plaza, jalan, jln, taman, *strasse, *strabe, str, *platz, *allee, rue, calle, avenida, avda,
  viale, *straat`,
);

/** Units, currencies and tax codes that stand between the numbers of an item's row. */
export const COLUMN_WORDS = extendLabels(
  ['quantityUnit', 'quantityLabel'],
  'ea, each, nos, pkt, pce, sr, zr, zrl, rm, rs, rp, eur, euro',
  ...CURRENCY_CODES,
);

/** These are units after a quantity, and parts of a name elsewhere. */
export const PACKAGING_UNITS = createPhraseSet(
  'box, set, sets, roll, rolls, pair, pairs, tin, btl, ctn, doz, mtr, ream, lgth',
);

export const QUANTITY_LABELS = compileLabels('quantityLabel');

export const CODE_LABELS = extendLabels(['productCode'], 'ean, upc, plu, pzn, rfid, isbn');

export const FOOD_DEPARTMENTS = createPhraseSet(
  `grocery, groceries, produce, dairy, bakery, deli, meat, seafood, frozen, frozen foods,
  beverages, liquor, food, refrigerated, lebensmittel, épicerie, alimentation, boissons,
  alimentación`,
);

/** A heading consists of these words, as "health and beauty" does. */
export const OTHER_DEPARTMENTS = createPhraseSet(
  `and, supplies, goods, essentials, care, home, apparel, clothing, accessories, electronics,
  entertainment, toys, sporting, health, beauty, cosmetics, personal, cleaning, laundry, closet,
  household, kitchen, hardware, automotive, garden, pet, pets, baby, stationery, office,
  general, merchandise, seasonal, miscellaneous, misc, non food, bazar, textile, hygiène`,
);
