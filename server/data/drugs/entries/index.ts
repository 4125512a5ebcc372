import type { DrugEntry } from '../drugEntry';
import { ANTI_INFECTIVES_ENTRIES } from './antiInfectives';
import { BLOOD_CANCER_ENTRIES } from './bloodCancer';
import { BREAST_AND_PROSTATE_ENTRIES } from './breastAndProstate';
import { CARDIOVASCULAR_ENTRIES } from './cardiovascular';
import { CHEMOTHERAPY_ENTRIES } from './chemotherapy';
import { DIGESTIVE_ENTRIES } from './digestive';
import { FOODS_AND_HERBS_ENTRIES } from './foodsAndHerbs';
import { LUNG_AND_MELANOMA_ENTRIES } from './lungAndMelanoma';
import { METABOLIC_ENTRIES } from './metabolic';
import { NERVOUS_SYSTEM_ENTRIES } from './nervousSystem';
import { OTHER_TARGETED_ENTRIES } from './otherTargeted';
import { PAIN_ENTRIES } from './pain';
import { PARP_INHIBITORS_ENTRIES } from './parpInhibitors';

export const DRUG_ENTRIES: DrugEntry[] = [
  ...CHEMOTHERAPY_ENTRIES,
  ...BLOOD_CANCER_ENTRIES,
  ...BREAST_AND_PROSTATE_ENTRIES,
  ...LUNG_AND_MELANOMA_ENTRIES,
  ...OTHER_TARGETED_ENTRIES,
  ...PARP_INHIBITORS_ENTRIES,
  ...CARDIOVASCULAR_ENTRIES,
  ...METABOLIC_ENTRIES,
  ...DIGESTIVE_ENTRIES,
  ...PAIN_ENTRIES,
  ...NERVOUS_SYSTEM_ENTRIES,
  ...ANTI_INFECTIVES_ENTRIES,
  ...FOODS_AND_HERBS_ENTRIES,
];
