import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import type { RootState } from './reduxStore';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeProvider');
  }
  return runtime;
}

export const useAppSelector = useSelector.withTypes<RootState>();
