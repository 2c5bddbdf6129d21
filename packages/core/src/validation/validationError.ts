export type ValidationErrorCode =
  | 'invalid_field'
  | 'duplicate_id'
  | 'asset_not_found'
  | 'purchase_not_found'
  | 'asset_not_active'
  | 'missing_price'
  | 'missing_date'
  | 'date_in_future'
  | 'date_before_purchase'
  | 'quantity_exceeded'
  | 'currency_mismatch'
  | 'too_many_attachments';

/** A violated product rule. `message` is for developers; the app selects its text by `code`. */
export class ValidationError extends Error {
  override readonly name = 'ValidationError';
  readonly code: ValidationErrorCode;
  /** The field that a form shows the error at, if one field caused it. */
  readonly field: string | null;

  constructor(code: ValidationErrorCode, message: string, field: string | null = null) {
    super(message);
    this.code = code;
    this.field = field;
  }
}
