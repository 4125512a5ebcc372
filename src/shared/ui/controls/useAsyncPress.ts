import { useRef, useState } from 'react';
import { useToast } from '../overlays/toastContext';

interface AsyncPress {
  isPending: boolean;
  handlePress: () => void;
}

/** Ignores further presses until the promise from `onPress` settles, and shows its rejection. */
export function useAsyncPress(onPress: () => unknown): AsyncPress {
  const { showErrorToast } = useToast();
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second tap that lands before the next render.
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      setIsPending(true);
      void result.catch(showErrorToast).finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
    }
  }

  return { isPending, handlePress };
}
