export { DiscardChangesDialog } from './DiscardChangesDialog';
export { FormModal } from './FormModal';
export { LocalizedTextInput } from './LocalizedTextInput';
export { UnsavedChangesGuard } from './UnsavedChangesGuard';
export { unsavedFormIds } from './unsavedForms';
export { useSchemaValidator } from './useSchemaValidator';
