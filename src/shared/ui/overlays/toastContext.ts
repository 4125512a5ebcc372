import type { Tone } from '@senda/theme';
import { createContext, useContext } from 'react';

export interface Toast {
  message: string;
  /** Default `success`. */
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
}

export interface ToastActions {
  showToast: (toast: Toast) => void;
  /** Shows the translation of an error's code. */
  showErrorToast: (error: unknown) => void;
  /** Leaves any other kind of toast on screen. */
  dismissErrorToast: () => void;
}

export const ToastContext = createContext<ToastActions | null>(null);

export function useToast(): ToastActions {
  const actions = useContext(ToastContext);
  if (!actions) {
    throw new Error('useToast requires a ToastProvider');
  }
  return actions;
}
