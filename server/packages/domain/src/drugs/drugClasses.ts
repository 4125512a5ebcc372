import { z } from 'zod';
import type { LocalizedText } from '../common';
import { splitNameList } from './drugNames';
import { PHARMACOKINETIC_CLASSES } from './pharmacokineticClasses';
import { THERAPEUTIC_CLASSES } from './therapeuticClasses';

const CLASS_DEFINITIONS = { ...THERAPEUTIC_CLASSES, ...PHARMACOKINETIC_CLASSES };

export type DrugClass = keyof typeof CLASS_DEFINITIONS;
export const DRUG_CLASSES = Object.keys(CLASS_DEFINITIONS) as DrugClass[];
export const drugClassSchema = z.enum(DRUG_CLASSES).meta({ id: 'DrugClass' });

export function getDrugClassLabel(drugClass: DrugClass): LocalizedText {
  return CLASS_DEFINITIONS[drugClass].label;
}

export function listDrugClassMembers(drugClass: DrugClass): string[] {
  return splitNameList(CLASS_DEFINITIONS[drugClass].members);
}
