export { ControlledField, type FieldBinding } from './ControlledField';
export * from './formSchemas';
export { SchemaFormSheet, type SchemaFormSheetProps } from './SchemaFormSheet';
export { useSaveHandler } from './useSaveHandler';
export { useSchemaForm, type SchemaForm } from './useSchemaForm';
export { useSheetForm } from './useSheetForm';
export * from './validationMessages';
