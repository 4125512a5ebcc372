import { useNavigation } from '@react-navigation/native';
import type { DoseUndo } from '@senda/domain';
import { useTranslation } from 'react-i18next';
import { useEnqueueOperation } from '../../features/sync/hooks';
import { useServices } from '../../shared/services';
import { useToast } from '../../shared/ui';

/** Returns a function that closes the sheet and reports a stored answer, with a button for `undo`. */
export function useAnswerFeedback(): (message: string, undo?: DoseUndo) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const enqueueOperation = useEnqueueOperation();

  return (message, undo) => {
    haptics.playEffect('success');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    const action = undo
      ? {
          label: t('actions.undo'),
          onPress: (): Promise<unknown> => enqueueOperation('dose.undo', undo),
        }
      : undefined;
    showToast({ message, action });
  };
}
