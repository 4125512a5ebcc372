export * from './apiClient';
export { ApiError, isApiError, isTransientError, NO_RESPONSE_STATUS } from './apiError';
export type * from './apiTypes';
export * from './attachments';
export * from './backoff';
export type { components, paths } from './generated/schema';
export * from './messageOutbox';
export * from './messageThread';
export * from './realtimeClient';
