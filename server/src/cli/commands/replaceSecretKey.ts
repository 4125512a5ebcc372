import { reencryptData } from '../reencryptData';
import { runCommand } from '../runCommand';

await runCommand(async services => {
  const { reencrypted, alreadyCurrent, unreadable } = await reencryptData(services);
  console.log(
    `Files and authenticator secrets re-encrypted: ${reencrypted.length}. Already under SECRET_KEY: ${alreadyCurrent.length}.`,
  );
  if (unreadable.length > 0) {
    throw new Error(
      `Missing, or encrypted with neither SECRET_KEY nor PREVIOUS_SECRET_KEY:\n${unreadable.join('\n')}`,
    );
  }
});
