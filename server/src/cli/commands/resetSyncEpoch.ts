import { resetSyncEpochs } from '../../modules/sync/epoch';
import { runCommand } from '../runCommand';

await runCommand(async services => {
  const centreCount = await resetSyncEpochs(services.prisma);
  console.log(`Reset the sync epoch of ${centreCount} centre(s). Each phone will resync in full.`);
});
