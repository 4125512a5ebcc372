import { useSyncExternalStore } from 'react';

/** An observable value of the simulated phone. */
export interface Setting<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createSetting<Value>(initialValue: Value): Setting<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set: value => {
      currentValue = value;
      [...listeners].forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** A setting that survives a page reload. "Fresh install" resets it. */
export function createStoredSetting<Value>(name: string, defaultValue: Value): Setting<Value> {
  const storageKey = `senda.preview.${name}`;
  const storedJson = localStorage.getItem(storageKey);
  const setting = createSetting(
    storedJson === null ? defaultValue : (JSON.parse(storedJson) as Value),
  );
  setting.subscribe(() => localStorage.setItem(storageKey, JSON.stringify(setting.get())));
  return setting;
}

export function waitForChange<Value>(setting: Setting<Value>): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = setting.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

export function useSetting<Value>(setting: Setting<Value>): Value {
  return useSyncExternalStore(setting.subscribe, setting.get);
}
