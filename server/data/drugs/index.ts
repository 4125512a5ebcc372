import { createDrugId, type DrugBody } from '@senda/domain';
import { buildDrugBody } from './buildDrugBody';
import { DRUG_ENTRIES } from './entries';

/** Starter content, written by a model from US drug labels and not clinically reviewed. */
export const STARTER_DRUGS: { kind: 'drug'; key: string; body: DrugBody }[] = DRUG_ENTRIES.map(
  entry => ({
    kind: 'drug',
    key: createDrugId(entry.name.en),
    body: buildDrugBody(entry, DRUG_ENTRIES),
  }),
);
