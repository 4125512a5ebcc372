/** Some tablet browsers have no Notification API. */
export function getNotificationPermission(): NotificationPermission | 'unsupported' {
  return 'Notification' in window ? Notification.permission : 'unsupported';
}

export function showBrowserNotification(
  title: string,
  options: NotificationOptions,
  onClick: () => void,
): void {
  if (getNotificationPermission() !== 'granted') {
    return;
  }
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      onClick();
    };
  } catch {
    // Chrome on Android grants the permission but allows only a service worker to notify.
  }
}
