import { defineContent } from '../sync/definitions';
import { findDrugIssues } from './drugDraft';
import { drugBodySchema } from './schemas';

export const drugContentDefinitions = {
  drug: defineContent({ schema: drugBodySchema, findIssues: findDrugIssues }),
};
