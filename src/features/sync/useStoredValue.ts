import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { z } from 'zod';
import { LOCAL_QUERY_OPTIONS } from '../runtime/queryClient';
import { useRuntime } from '../runtime/RuntimeContext';
import type { ValueScope } from './storedValues';

export interface StoredValue<Value> {
  value: Value;
  isLoading: boolean;
  /** Updates `value` at once, and resolves when it is on disk. */
  setValue: (value: Value) => Promise<void>;
}

export function useStoredValue<Value>(
  scope: ValueScope,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): StoredValue<Value> {
  const { storedValues } = useRuntime();
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['storedValue', scope, key],
    queryFn: () => storedValues.getValue(scope, key, schema),
  });
  const setValue = useCallback(
    (value: Value) => {
      queryClient.setQueryData(['storedValue', scope, key], value);
      return storedValues.setValue(scope, key, value);
    },
    [queryClient, storedValues, scope, key],
  );
  return { value: data ?? defaultValue, isLoading: isPending, setValue };
}
