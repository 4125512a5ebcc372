import { notifications } from '@mantine/notifications';
import { Check, TriangleAlert } from 'lucide-react';

export function showSuccessToast(message: string): void {
  notifications.show({ message, color: 'success', icon: <Check size={18} />, role: 'status' });
}

/** Stays until it is closed: a failed save must not pass unseen. Repeats of a message merge. */
export function showErrorToast(message: string): void {
  notifications.show({
    id: `error-${encodeURIComponent(message)}`,
    message,
    color: 'danger',
    icon: <TriangleAlert size={16} />,
    autoClose: false,
  });
}
