export { api } from './client';
export { isAccessError } from './errors';
export { queryClient } from './queryClient';
export { queryKeys } from './queryKeys';
export { useIsConnected, useRealtime, useSocketEvent } from './realtimeContext';
export { RealtimeProvider } from './RealtimeProvider';
export { useApiMutation } from './useApiMutation';
export { useErrorMessage } from './useErrorMessage';
export { useErrorToast } from './useErrorToast';
