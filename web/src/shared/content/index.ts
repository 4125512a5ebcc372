export type { ContentEntry } from './contentApi';
export { ContentEditor, type ContentFieldsProps } from './ContentEditor';
export { ContentList } from './ContentList';
export { useCanEditContent } from './useCanEditContent';
