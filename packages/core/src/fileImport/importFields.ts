/** The fields that the user can assign a column to. The labels are also the CSV export's headers. */
export const IMPORT_FIELD_LABELS = {
  name: 'Name',
  unitPrice: 'Price each',
  totalPrice: 'Total paid',
  quantity: 'Quantity',
  purchaseDate: 'Purchase date',
  currency: 'Currency',
  merchant: 'Bought from',
  transactionId: 'Transaction ID',
  category: 'Category',
  room: 'Room',
  brand: 'Brand',
  modelNumber: 'Model number',
  serialNumber: 'Serial number',
  condition: 'Condition',
  warrantyEndDate: 'Warranty ends',
  replacementCost: 'Replacement cost each',
  manualValue: 'Your value each',
  description: 'Description',
  notes: 'Notes',
  saleTotal: 'Sold for',
  saleDate: 'Sale date',
  buyerNote: 'Sold to',
} as const;

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];

/** The column index of each field that has a column. */
export type ColumnMapping = Partial<Record<ImportField, number>>;
