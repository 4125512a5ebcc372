import { useRef } from 'react';
import { hideToast, showErrorToast } from '../ui/toasts';
import { useErrorMessage } from './useErrorMessage';

interface ErrorToast {
  showError: (error: unknown) => void;
  /** Call it when a retry starts, so that the previous failure does not stay beside a success. */
  hideError: () => void;
}

export function useErrorToast(): ErrorToast {
  const getErrorMessage = useErrorMessage();
  const toastIdRef = useRef<string>(null);

  return {
    showError(error) {
      toastIdRef.current = showErrorToast(getErrorMessage(error));
    },
    hideError() {
      if (toastIdRef.current !== null) {
        hideToast(toastIdRef.current);
        toastIdRef.current = null;
      }
    },
  };
}
