import { isApiError } from '@senda/api-client';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { showSuccessToast } from '../ui/toasts';
import { useErrorMessage } from './useErrorMessage';
import { useErrorToast } from './useErrorToast';

interface ErrorTargetForm {
  getInputNode: (path: string) => HTMLElement | null;
  setFieldError: (path: string, message: string) => void;
}

interface ApiMutationOptions<Data, Variables> {
  mutationFn: (variables: Variables) => Promise<Data>;
  successMessage?: string;
  /** Receives an error that names one of its fields. Any other error becomes a toast. */
  form?: ErrorTargetForm;
  onSuccess?: (data: Data, variables: Variables) => unknown;
}

/** A write that always reports its failure, and refetches what is on screen before it succeeds. */
export function useApiMutation<Data, Variables = void>({
  mutationFn,
  successMessage,
  form,
  onSuccess,
}: ApiMutationOptions<Data, Variables>): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const { showError, hideError } = useErrorToast();

  return useMutation({
    mutationFn,
    onMutate: hideError,
    async onSuccess(data, variables) {
      await queryClient.invalidateQueries();
      if (successMessage) {
        showSuccessToast(successMessage);
      }
      await onSuccess?.(data, variables);
    },
    onError(error) {
      // A write whose response was lost may have been applied, and a conflict means old data.
      void queryClient.invalidateQueries();
      const field = isApiError(error) ? error.field : undefined;
      const inputNode = field ? form?.getInputNode(field) : null;
      if (form && field && inputNode) {
        form.setFieldError(field, getErrorMessage(error));
        inputNode.focus();
      } else {
        showError(error);
      }
    },
  });
}
