export type FileRefusalCode =
  | 'unsupported_file_type'
  | 'unsupported_encoding'
  | 'too_many_rows'
  | 'archive_too_large'
  | 'no_items_in_file'
  | 'only_refunds_in_file';

/** A whole file cannot be used. The message never quotes its content. */
export class FileRefusalError extends Error {
  override readonly name = 'FileRefusalError';
  readonly code: FileRefusalCode;

  constructor(code: FileRefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}
