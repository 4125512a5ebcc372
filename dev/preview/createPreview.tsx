import type { ReactNode } from 'react';
import type { Services } from '../../src/shared/services';
import { createBluetoothGroup } from '../groups/bluetoothGroup';
import { createCoreGroup } from '../groups/coreGroup';
import { createDataGroup } from '../groups/dataGroup';
import { createFileGroup } from '../groups/fileGroup';
import { createReminderGroup } from '../groups/reminderGroup';

export interface Preview {
  services: Services;
  commands: object;
  controls: ReactNode;
}

export async function createPreview(serverUrl: string): Promise<Preview> {
  const core = await createCoreGroup(serverUrl);
  const data = await createDataGroup(core.environment);
  const reminders = await createReminderGroup(core.environment);
  const bluetooth = createBluetoothGroup(core.environment);
  const files = createFileGroup();
  const groups = [core, reminders, bluetooth, data, files];
  return {
    services: {
      ...core.services,
      ...data.services,
      ...reminders.services,
      ...bluetooth.services,
      ...files.services,
    },
    commands: Object.fromEntries(groups.flatMap(group => Object.entries(group.commands ?? {}))),
    controls: groups.map(({ Controls }, index) => Controls && <Controls key={index} />),
  };
}
