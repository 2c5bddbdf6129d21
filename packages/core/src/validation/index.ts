export * from './dateRules';
export {
  amountMinorSchema,
  calendarDateSchema,
  currencySchema,
  emailSchema,
  moneySchema,
  nameSchema,
  notesSchema,
  passwordSchema,
  quantitySchema,
  shortTextSchema,
  timestampSchema,
  timeZoneSchema,
  UNSTORABLE_CHARACTER_PATTERN,
  uuidSchema,
} from './fieldSchemas';
export * from './limits';
export * from './validationError';
