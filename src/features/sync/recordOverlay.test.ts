import { UNREAD_MESSAGE_GROUP, type Content } from '@senda/domain';
import fc from 'fast-check';
import { STARTER_DRUGS } from '../../../server/data/drugs';
import { createMessage } from '../../../server/packages/domain/src/messages/test/factories';
import { setUpPatient } from '../../../test/patientDevice';
import { TEST_NOW } from '../../../test/services';
import { applyOverlay } from './recordOverlay';
import { indexRecords, type RecordFilter } from './recordStore';
import { prepareListQuery, saveRecords } from './recordTable';

const smallNumber = fc.nat(8);
const sortKey = smallNumber.map(sequence => String(sequence).padStart(10, '0'));
const messages = fc.array(
  fc
    .tuple(smallNumber, smallNumber, fc.boolean())
    .map(([idNumber, sequence, isRead]) =>
      createMessage(idNumber, { sequence, readAt: isRead ? TEST_NOW : null }),
    ),
);
const filters = fc.record(
  {
    groupKey: fc.constant(UNREAD_MESSAGE_GROUP),
    from: sortKey,
    to: sortKey,
    order: fc.constantFrom('asc' as const, 'desc' as const),
    limit: smallNumber,
  },
  { requiredKeys: [] },
);

it('answers every query as SQLite does once the overlay is stored', async () => {
  const { database, records } = (await setUpPatient()).runtime;

  const property = fc.asyncProperty(
    messages,
    messages,
    filters,
    async (syncedMessages, projectedMessages, filter) => {
      await database.run("DELETE FROM records WHERE type = 'message'");
      await saveRecords(database, { message: syncedMessages });
      const overlay = new Map(
        indexRecords({ message: projectedMessages }).map(record => [
          `message/${record.id}`,
          record,
        ]),
      );

      const overlaidResult = await applyOverlay(records.getStore(), overlay).listRecords(
        'message',
        filter,
      );

      await saveRecords(database, { message: projectedMessages });
      expect(overlaidResult).toEqual(await records.getStore().listRecords('message', filter));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

it.each<RecordFilter>([
  { from: 'a', to: 'b' },
  { order: 'desc', limit: 5 },
  { groupKey: 'a', order: 'desc', limit: 1 },
  { groupKey: 'a', from: 'a', to: 'b' },
])('reads %j from one index range, without sorting', async filter => {
  const { database } = (await setUpPatient()).runtime;
  const { sql, params } = prepareListQuery('task', filter);

  const plan = await database.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params);

  const expectedIndex = filter.groupKey ? 'records_group_index' : 'records_sort_index';
  expect(plan.map(step => step.detail)).toEqual([
    expect.stringContaining(`SEARCH records USING INDEX ${expectedIndex}`),
  ]);
});

it('lists the latest content and still finds an earlier version', async () => {
  const { server, runtime } = await setUpPatient();
  const drug = { ...STARTER_DRUGS[0], version: 1 } as Content;
  for (const version of [1, 2]) {
    await runtime.records.getStore().listContent('drug');
    server.publishContent([{ ...drug, version }]);
    await runtime.sync.syncNow();
  }

  const store = runtime.records.getStore();

  expect(await store.listContent('drug')).toEqual([{ ...drug, version: 2 }]);
  expect(await store.getContent('drug', drug.key, 1)).toEqual(drug);
});
