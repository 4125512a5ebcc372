export interface ClearDataRequest {
  userId: string;
  /** True for a forced sign-out, which retains unsent entries until `userId` signs in again. */
  keepsUnsent: boolean;
}

/** How a feature with data of its own takes part in sync and sign-out. */
export interface LifecycleHooks {
  /**
   * Runs after each successful push, also an empty one, without delaying the pull.
   * Runs never overlap. A rejection schedules another sync, with backoff.
   */
  afterPush?: () => Promise<void>;
  /** Counts the entries that a sign-out would lose. */
  countUnsent?: () => Promise<number>;
  clearData?: (request: ClearDataRequest) => Promise<void>;
}

export interface Lifecycle extends Required<LifecycleHooks> {
  register: (hooks: LifecycleHooks) => void;
}

export function createLifecycle(): Lifecycle {
  const registeredHooks: LifecycleHooks[] = [];
  return {
    register: hooks => {
      registeredHooks.push(hooks);
    },
    afterPush: async () => {
      await Promise.all(registeredHooks.flatMap(hooks => hooks.afterPush?.() ?? []));
    },
    countUnsent: async () => {
      const counts = await Promise.all(
        registeredHooks.flatMap(hooks => hooks.countUnsent?.() ?? []),
      );
      return counts.reduce((total, count) => total + count, 0);
    },
    clearData: async request => {
      await Promise.all(registeredHooks.flatMap(hooks => hooks.clearData?.(request) ?? []));
    },
  };
}
