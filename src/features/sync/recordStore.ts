import {
  recordDefinitions,
  type ContentKind,
  type ContentOf,
  type RecordOf,
  type RecordsByType,
  type RecordType,
  RECORD_TYPES,
} from '@senda/domain';

/** Keys are those of the type's entry in the domain's `recordDefinitions`. */
export interface RecordFilter {
  groupKey?: string;
  /** Inclusive lower bound of the sort key. */
  from?: string;
  /** Exclusive upper bound of the sort key. */
  to?: string;
  /** Default `asc`. Records with equal sort keys are ordered by id. */
  order?: 'asc' | 'desc';
  limit?: number;
}

export interface RecordReader {
  getRecord<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type> | null>;
  listRecords<Type extends RecordType>(
    type: Type,
    filter?: RecordFilter,
  ): Promise<RecordOf<Type>[]>;
}

export interface ContentReader {
  /** Lists the latest version of each key. */
  listContent<Kind extends ContentKind>(kind: Kind): Promise<ContentOf<Kind>[]>;
  /** Resolves the latest version when `version` is omitted. */
  getContent<Kind extends ContentKind>(
    kind: Kind,
    key: string,
    version?: number,
  ): Promise<ContentOf<Kind> | null>;
}

/** The patient's records with pending operations applied, and the centre's content. */
export type RecordStore = RecordReader & ContentReader;

export interface IndexedRecord<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
  groupKey: string;
  sortKey: string;
  data: RecordOf<Type>;
}

function indexRecordsOfType<Type extends RecordType>(
  type: Type,
  records: RecordsByType,
): IndexedRecord<Type>[] {
  const { getSortKey, getGroupKey } = recordDefinitions[type];
  return (records[type] ?? []).map(data => ({
    type,
    id: data.id,
    groupKey: getGroupKey?.(data) ?? '',
    sortKey: getSortKey(data),
    data,
  }));
}

/** Ignores types that this version of the app does not know. */
export function indexRecords(records: RecordsByType): IndexedRecord[] {
  return RECORD_TYPES.flatMap(type => indexRecordsOfType(type, records));
}
