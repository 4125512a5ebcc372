import { useRef, useState } from 'react';
import { useToast } from '../overlays/toastContext';

interface AsyncPress {
  isPending: boolean;
  handlePress: () => void;
}

/** Ignores further presses until the promise from `onPress` settles, and shows its rejection. */
export function useAsyncPress(onPress: () => unknown): AsyncPress {
  const { showErrorToast, dismissErrorToast } = useToast();
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second tap that lands before the next render.
  const isPendingRef = useRef(false);
  const hasFailedRef = useRef(false);

  function handleRejection(error: unknown): void {
    hasFailedRef.current = true;
    showErrorToast(error);
  }

  function handlePress(): void {
    if (isPendingRef.current) {
      return;
    }
    // The earlier failure's message must not stay over the result of a retry that succeeds.
    if (hasFailedRef.current) {
      hasFailedRef.current = false;
      dismissErrorToast();
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      setIsPending(true);
      void result.catch(handleRejection).finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
    }
  }

  return { isPending, handlePress };
}
