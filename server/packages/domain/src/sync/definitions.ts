import type { z } from 'zod';

/** A patient record type that syncs to the phone, with the keys that the phone indexes it by. */
export interface RecordDefinition<Data> {
  schema: z.ZodType<Data>;
  /** Orders the records of a type and bounds range queries; usually an instant. */
  getSortKey: (record: Data) => string;
  /** Partitions the records of a type, such as measurements by measurement type. */
  getGroupKey?: (record: Data) => string;
}

export function defineRecord<Data extends { id: string }>(
  definition: RecordDefinition<Data>,
): RecordDefinition<Data> {
  return definition;
}

/** A reason that a draft cannot be published. Editors translate `code`. */
export interface ContentIssue {
  code: string;
  /** Dotted path of the offending value in the body, such as `questions.2.text`. */
  path: string;
}

/** A kind of versioned centre content. */
export interface ContentDefinition<Body> {
  /** The shape of a draft, which may be incomplete. */
  schema: z.ZodType<Body>;
  /** The rules that a body must meet to be published. */
  findIssues: (body: Body, key: string, starterBody: Body | null) => ContentIssue[];
  /** True when `findIssues` compares a body with the starter version of its item. */
  usesStarterBody?: boolean;
  /** True for an item that a centre may replace but not withdraw. */
  isRequired?: (key: string) => boolean;
}

export function defineContent<Body>(definition: ContentDefinition<Body>): ContentDefinition<Body> {
  return definition;
}
