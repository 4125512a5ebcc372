import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEnqueueOperation } from '../../features/sync/hooks';
import { useServices } from '../../shared/services';
import { useToast } from '../../shared/ui';

/** Returns a function that closes the sheet and reports a stored answer, with Undo for `undoTaskId`. */
export function useAnswerFeedback(): (message: string, undoTaskId?: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const enqueueOperation = useEnqueueOperation();

  return (message, undoTaskId) => {
    haptics.playEffect('success');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    const action = undoTaskId
      ? {
          label: t('actions.undo'),
          onPress: (): Promise<unknown> => enqueueOperation('dose.undo', { taskId: undoTaskId }),
        }
      : undefined;
    showToast({ message, action });
  };
}
