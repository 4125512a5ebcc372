import { notifications } from '@mantine/notifications';
import { Check, TriangleAlert } from 'lucide-react';
import { getToneTint } from '../theme/tones';

export function showSuccessToast(message: string): void {
  notifications.show({
    message,
    color: 'success',
    bg: getToneTint('success'),
    icon: <Check size={18} />,
    role: 'status',
  });
}

/**
 * Stays until it is closed: a failed save must not pass unseen. Repeats of a message merge.
 * Returns the id that `hideToast` takes.
 */
export function showErrorToast(message: string): string {
  return notifications.show({
    id: `error-${encodeURIComponent(message)}`,
    message,
    color: 'danger',
    bg: getToneTint('danger'),
    icon: <TriangleAlert size={16} />,
    autoClose: false,
  });
}

export function hideToast(id: string): void {
  notifications.hide(id);
}
