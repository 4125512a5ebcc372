import { useCallback, type ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { DiscardChangesDialog } from './DiscardChangesDialog';

/** Asks before the page is left while `isDirty`. The router supports one guard at a time. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      isDirty && currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload(
    useCallback(
      event => {
        if (isDirty) {
          event.preventDefault();
        }
      },
      [isDirty],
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
