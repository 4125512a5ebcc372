import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../../shared/services';
import { useToast } from '../../shared/ui';
import { clearDirectory } from '../attachments/localFiles';

/**
 * A native viewer needs a photo, video or PDF on disk. This deletes those files whenever the
 * calling route is on top, at which point no viewer or message draft is open.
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
