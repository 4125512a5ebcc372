import { useCallback, useEffect, useId, type ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { unsavedFormIds } from './unsavedForms';

function NavigationBlocker(): ReactNode {
  const formId = useId();
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
  );
  useEffect(() => {
    unsavedFormIds.add(formId);
    return () => void unsavedFormIds.delete(formId);
  }, [formId]);
  useBeforeUnload(
    useCallback(
      event => {
        if (unsavedFormIds.has(formId)) {
          event.preventDefault();
        }
      },
      [formId],
    ),
  );

  return (
    <DiscardChangesDialog
      opened={blocker.state === 'blocked'}
      onDiscard={() => blocker.proceed?.()}
      onClose={() => blocker.reset?.()}
    />
  );
}

/** Asks before the page is left while `isDirty`. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  // The router consults only the last blocker, so a clean form must not register one.
  return isDirty && <NavigationBlocker />;
}
