import { createDrugId, type DrugBody } from '@senda/domain';
import { buildDrugBody } from './buildDrugBody';
import { DRUG_ENTRIES } from './entries';

/** A model wrote this starter content from US drug labels; it has had no clinical review. */
export const STARTER_DRUGS: { kind: 'drug'; key: string; body: DrugBody }[] = DRUG_ENTRIES.map(
  entry => ({
    kind: 'drug',
    key: createDrugId(entry.name.en),
    body: buildDrugBody(entry, DRUG_ENTRIES),
  }),
);
