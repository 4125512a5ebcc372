import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../../shared/services';
import { useToast } from '../../shared/ui';
import { clearDirectory } from '../attachments/localFiles';

/**
 * Deletes the files of an abandoned message draft, or of a viewer that was open when the app was
 * killed. It runs whenever the calling route is on top, at which point neither is open.
 */
export function useFileCleanup(): void {
  const { fileStorage } = useServices();
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();
  useFocusEffect(
    useCallback(() => {
      queryClient.removeQueries({ queryKey: ['fileUri'] });
      clearDirectory(fileStorage, 'cache').catch(showErrorToast);
    }, [fileStorage, queryClient, showErrorToast]),
  );
}
