import type { MessageOutbox } from '@senda/api-client';
import type { QueryClient } from '@tanstack/react-query';
import type { Services } from '../../shared/services';
import { createUploadQueue, type UploadQueue } from '../attachments/uploadQueue';
import { createTeamOutbox } from '../messages/teamOutbox';
import { createReminders, type Reminders } from '../reminders/reminders';
import { listUnsentDraftTimes } from '../reminders/unfinishedEntries';
import { createCore, type Core } from './core';
import { createQueryClient } from './queryClient';

/** The app's long-lived objects. None of them needs a mounted React tree. */
export interface Runtime extends Core {
  queryClient: QueryClient;
  reminders: Reminders;
  teamOutbox: MessageOutbox;
  uploads: UploadQueue;
}

const runtimesByServices = new WeakMap<Services, Runtime>();

function createRuntime(services: Services): Runtime {
  const core = createCore(services);
  core.lifecycle.register({
    countUnsent: async () => (await listUnsentDraftTimes(core, services.clock.now())).length,
  });
  return {
    ...core,
    queryClient: createQueryClient(core),
    reminders: createReminders(core, services),
    teamOutbox: createTeamOutbox(core),
    uploads: createUploadQueue(core, services.fileStorage),
  };
}

/** The screens and the background handlers share one runtime, and so one database connection. */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimesByServices.get(services) ?? createRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}
