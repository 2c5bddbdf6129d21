/**
 * The words of one language. Each value is a comma-separated list of phrases, which match whole
 * words and ignore case, accents and punctuation. `*` stands for a word or a part of one.
 */
export type Language = {
  /** Twelve entries from January to December, each with its space-separated spellings. */
  months: string;

  // Forwarded messages
  forwardPrefix: string;
  fromHeader: string;
  dateHeader: string;
  subjectHeader: string;
  recipientHeader: string;

  // Classification
  purchaseStatement: string;
  reversalStatement: string;
  /** Shipping, delivery, review, marketing and account mail. */
  otherStatement: string;
  /** Titles of such mail, which a confirmation also mentions after stating its purpose. */
  otherTitle: string;
  /** The `...Subject` phrases decide only in a subject. In a body they also name links. */
  purchaseSubject: string;
  reversalSubject: string;
  otherSubject: string;
  /** Announces news of an earlier order without saying what happened. */
  updateSubject: string;
  /** The whole text of a button that shipping notices have. */
  trackingLink: string;
  /** Words that make a statement hypothetical, future or negated. */
  condition: string;
  /** Ignored inside a statement, as in "has now been successfully cancelled". */
  adverb: string;

  // Fields
  orderId: string;
  receiptId: string;
  trackingId: string;
  /** Words between an ID's label and its value, as in "order number is". */
  idQualifier: string;
  orderDate: string;
  otherDate: string;
  payee: string;
  /** Precedes a shop's name in a sentence. */
  merchantIntroduction: string;
  /** Words of a sender's name that are not the shop's name. */
  senderRole: string;

  // Totals
  subtotal: string;
  grandTotal: string;
  total: string;
  payment: string;
  /** Marks the amount in a sentence as the amount paid. */
  paymentStatement: string;
  tax: string;
  shipping: string;
  fee: string;
  discount: string;
  /** Starts a remark, as in "Total including VAT". */
  inclusion: string;
  /** Words that do not change the meaning of a totals label. */
  summaryQualifier: string;

  // Item lists
  nameLabel: string;
  quantityLabel: string;
  quantityUnit: string;
  priceLabel: string;
  unitPriceLabel: string;
  lineTotalLabel: string;
  /** Precedes an amount that was not paid. */
  formerPriceLabel: string;
  priceQualifier: string;
  free: string;
  /** Labels of an item's properties. */
  attribute: string;
  productCode: string;
  /** Colours, sizes and formats. A line that is mostly these words is a variant and not a name. */
  variantWord: string;
  /** Starts a line that is not a product name: a seller, a delivery estimate or a button. */
  remark: string;
  /** Starts an offer whose amount was not paid, as in "Add assembly for $69". */
  offer: string;
  /** Starts a salutation. */
  greeting: string;
  /** Words that are frequent in sentences and rare in product names. */
  pronoun: string;
  /** Headings that are directly followed by the first item. */
  itemsHeading: string;
  sectionHeading: string;
  recommendationHeading: string;

  // Physical or not
  /** Marks an item as digital anywhere in its name. */
  digitalFormat: string;
  nonPhysicalProduct: string;
  /** Names a service when it ends a short name, as in "laptop warranty". */
  serviceNoun: string;
  /** Words for services that also occur in the names of goods. */
  serviceWord: string;
  /** Starts the name of a service, as in "Remove my old washer". */
  serviceRequest: string;
  /** Follows a service's name, as in "warranty 3 years". */
  durationUnit: string;
  /** Makes a good of a non-physical product, as in "gift card holder". */
  container: string;
  /** Ends the part of a name that says what the item is. */
  preposition: string;
  /** Occurs in receipts for rides, meals, travel, tickets and subscriptions. */
  serviceContext: string;
  /** Occurs in orders of goods that are shipped or can be returned. */
  goodsContext: string;
};
