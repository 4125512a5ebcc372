import type { z } from 'zod';
import { drugContentDefinitions } from '../drugs/sync';
import { measurementContentDefinitions } from '../measurements/sync';
import { questionnaireContentDefinitions } from '../questionnaires/sync';
import { symptomContentDefinitions } from '../symptoms/sync';
import type { ContentDefinition } from './definitions';

const definitions = {
  ...drugContentDefinitions,
  ...measurementContentDefinitions,
  ...questionnaireContentDefinitions,
  ...symptomContentDefinitions,
};

export type ContentKind = keyof typeof definitions;
type BodyByKind = { [Kind in ContentKind]: z.infer<(typeof definitions)[Kind]['schema']> };
export type ContentBodyOf<Kind extends ContentKind> = BodyByKind[Kind];

/** A published version. Its body never changes, so an answer can be evaluated by it at any time. */
export interface ContentOf<Kind extends ContentKind> {
  kind: Kind;
  key: string;
  version: number;
  body: ContentBodyOf<Kind>;
  /** A withdrawn item is not offered for new records. Records that already name it still use it. */
  isWithdrawn: boolean;
}

export type Content = { [Kind in ContentKind]: ContentOf<Kind> }[ContentKind];

export const contentDefinitions: { [Kind in ContentKind]: ContentDefinition<ContentBodyOf<Kind>> } =
  definitions;
export const CONTENT_KINDS = Object.keys(definitions) as ContentKind[];
