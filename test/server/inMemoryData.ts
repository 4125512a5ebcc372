import type {
  Content,
  ContentKind,
  ContentOf,
  RecordOf,
  RecordsByType,
  RecordType,
} from '@senda/domain';
import { applyOverlay } from '../../src/features/sync/recordOverlay';
import {
  indexRecords,
  type IndexedRecord,
  type RecordStore,
} from '../../src/features/sync/recordStore';

type VersionedRecord = IndexedRecord & { version: number };

/** One patient's records and their centre's content, each with its change counter. */
export class InMemoryData {
  epoch = 1;
  version = 0;
  contentVersion = 1;
  readonly content: Content[] = [];
  readonly records = new Map<string, VersionedRecord>();

  saveRecords(records: RecordsByType): void {
    for (const record of indexRecords(records)) {
      this.version += 1;
      this.records.set(`${record.type}/${record.id}`, { ...record, version: this.version });
    }
  }

  listRecords<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    const records: IndexedRecord[] = [...this.records.values()].filter(
      record => record.type === type,
    );
    return (records as IndexedRecord<Type>[]).map(record => record.data);
  }

  listChangesSince(version: number): VersionedRecord[] {
    return [...this.records.values()]
      .filter(record => record.version > version)
      .sort((first, second) => first.version - second.version);
  }

  getStore(): RecordStore {
    const listVersions = <Kind extends ContentKind>(kind: Kind): ContentOf<Kind>[] =>
      this.content.filter(content => content.kind === kind) as ContentOf<Kind>[];
    const contentStore: RecordStore = {
      getRecord: () => Promise.resolve(null),
      listRecords: () => Promise.resolve([]),
      listContent: kind =>
        Promise.resolve([...new Map(listVersions(kind).map(item => [item.key, item])).values()]),
      getContent: (kind, key, version) =>
        Promise.resolve(
          listVersions(kind).findLast(
            item => item.key === key && item.version === (version ?? item.version),
          ) ?? null,
        ),
    };
    return applyOverlay(contentStore, this.records);
  }
}
