import { createTestServices } from '../../../test/services';
import { createDatabase } from './database';

const FIRST_MIGRATION = ['CREATE TABLE notes (body TEXT)', "INSERT INTO notes VALUES ('first')"];

it('applies only the migrations that are new', async () => {
  const services = await createTestServices();
  await createDatabase(services, [FIRST_MIGRATION]).query('SELECT 1');

  const database = createDatabase(services, [
    FIRST_MIGRATION,
    ["INSERT INTO notes VALUES ('second')"],
  ]);

  expect(await database.query('SELECT body FROM notes')).toEqual([
    { body: 'first' },
    { body: 'second' },
  ]);
});

it('leaves nothing of a migration that fails', async () => {
  const services = await createTestServices();
  const failingDatabase = createDatabase(services, [
    FIRST_MIGRATION,
    ['DELETE FROM notes', 'NOT SQL'],
  ]);
  await expect(failingDatabase.query('SELECT 1')).rejects.toMatchObject({ code: 'storage_failed' });

  const database = createDatabase(services, [FIRST_MIGRATION]);

  expect(await database.query('SELECT body FROM notes')).toEqual([{ body: 'first' }]);
});

it('hides an open transaction from a concurrent read', async () => {
  const database = createDatabase(await createTestServices(), [FIRST_MIGRATION]);
  let concurrentRead: Promise<unknown[]> | undefined;

  const write = database.runTransaction(async transaction => {
    await transaction.run('DELETE FROM notes');
    concurrentRead = database.query('SELECT body FROM notes');
    throw new Error('Interrupted');
  });

  await expect(write).rejects.toThrow('Interrupted');
  expect(await concurrentRead).toHaveLength(1);
});

it('starts again when the file has come without its key', async () => {
  const services = await createTestServices();
  await createDatabase(services, [FIRST_MIGRATION]).run("INSERT INTO notes VALUES ('unreadable')");
  await services.secureStorage.removeItem('databaseKey');

  expect(await createDatabase(services, [FIRST_MIGRATION]).query('SELECT body FROM notes')).toEqual(
    [{ body: 'first' }],
  );
});
