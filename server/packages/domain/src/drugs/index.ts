export {
  createDrugCatalog,
  EMPTY_DRUG_CATALOG,
  listDrugNames,
  type DrugCatalog,
} from './drugCatalog';
export * from './drugClasses';
export * from './drugDraft';
export { createDrugId, getSpellingKey, splitNameList } from './drugNames';
export * from './illustration';
export * from './interactionAlert';
export * from './interactions';
export * from './presentations';
export * from './resolveDrug';
export * from './schemas';
export * from './searchDrugs';
export * from './drugTexts';
