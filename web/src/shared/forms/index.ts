export { FormModal } from './FormModal';
export { LocalizedTextInput } from './LocalizedTextInput';
export { UnsavedChangesGuard } from './UnsavedChangesGuard';
export { useSchemaValidator } from './useSchemaValidator';
