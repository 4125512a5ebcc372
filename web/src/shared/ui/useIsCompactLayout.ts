import { useMediaQuery } from '@mantine/hooks';

/** True on a tablet or in a window under 1280 wide, where a table merges related columns. */
export function useIsCompactLayout(): boolean {
  return useMediaQuery('(max-width: 78em)', false, { getInitialValueInEffect: false });
}
