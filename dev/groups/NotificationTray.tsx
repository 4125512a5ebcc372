import type { ReactElement } from 'react';
import type { FakeNotifications } from '../fakes/fakeNotifications';
import { ControlButton } from '../preview/controls';
import { useSetting } from '../preview/setting';

interface NotificationTrayProps {
  notifications: FakeNotifications;
  timeZone: string;
}

export function NotificationTray({ notifications, timeZone }: NotificationTrayProps): ReactElement {
  const { displayed, triggers, labels } = useSetting(notifications.state);
  const [nextTrigger] = triggers;
  const nextTime =
    nextTrigger &&
    new Date(nextTrigger.fireAt).toLocaleString('en-GB', {
      timeZone,
      dateStyle: 'medium',
      timeStyle: 'short',
    });
  return (
    <>
      {displayed.map(notification => (
        <article key={notification.id} aria-label={notification.title} style={styles.notification}>
          <strong>{notification.title}</strong>
          <span>{notification.body}</span>
          <span style={styles.actions}>
            {notification.actions.map(action => (
              <ControlButton
                key={action}
                label={labels?.[action] ?? action}
                onPress={() => notifications.emitEvent(action, notification)}
              />
            ))}
            <ControlButton
              label="Open"
              onPress={() => notifications.emitEvent('press', notification)}
            />
            <ControlButton
              label="Dismiss"
              onPress={() => notifications.cancelDisplayed(notification.id)}
            />
          </span>
        </article>
      ))}
      <p>{nextTime ? `${triggers.length} scheduled, next on ${nextTime}` : 'Nothing scheduled'}</p>
    </>
  );
}

const styles = {
  notification: {
    display: 'grid',
    gap: 6,
    padding: 12,
    border: '1px solid GrayText',
    borderRadius: 16,
  },
  actions: { display: 'flex', flexWrap: 'wrap', gap: 6 },
} as const;
