import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

export interface DiscardGuard {
  isPromptOpen: boolean;
  /** Call it after a save, before navigating away. */
  allowLeaving: () => void;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/** Holds back any navigation that would remove the route while `isDirty`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isPromptOpen: blockedAction !== null,
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    confirmDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelDiscard: () => setBlockedAction(null),
  };
}

interface DiscardSheetProps {
  guard: DiscardGuard;
  /** Deletes the stored copy of the input. */
  onDiscard?: () => Promise<unknown>;
}

export function DiscardSheet({ guard, onDiscard }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();

  function discardInput(): unknown {
    guard.confirmDiscard();
    return onDiscard?.();
  }

  return (
    <ConfirmSheet
      isOpen={guard.isPromptOpen}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={discardInput}
      onClose={guard.cancelDiscard}
    />
  );
}
