export { ControlledField } from './ControlledField';
export * from './formSchemas';
export { useSaveHandler } from './useSaveHandler';
export { useSchemaForm, type SchemaForm } from './useSchemaForm';
export { useSheetForm } from './useSheetForm';
export * from './validationMessages';
