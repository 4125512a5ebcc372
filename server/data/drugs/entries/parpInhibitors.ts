import { createCapsule, createTablet, type DrugEntry } from '../drugEntry';

export const PARP_INHIBITORS_ENTRIES: DrugEntry[] = [
  {
    name: { en: 'Olaparib', es: 'Olaparib' },
    category: 'anticancer',
    brands: ['Lynparza'],
    purpose: {
      en: 'A targeted treatment for some cancers of the ovary, breast, pancreas and prostate.',
      es: 'Es un tratamiento dirigido para algunos cánceres de ovario, mama, páncreas y próstata.',
    },
    presentations: [
      createTablet('100 mg', 'oval', 'yellow', 'OP100'),
      createTablet('150 mg', 'oval', 'green', 'OP150'),
    ],
    usualSchedule: 'twiceDaily',
    foodRule: 'withOrWithoutFood',
    lateDoseRule: 'skip',
    precautions: ['secondCancer', 'lungs', 'clots', 'pregnancy'],
    interactingIngredients: 'grapefruit, seville orange',
    interactingClasses: [
      'strongCyp3aInhibitor',
      'moderateCyp3aInhibitor',
      'strongCyp3aInducer',
      'moderateCyp3aInducer',
    ],
    label: { setId: '741ff3e3-dc1a-45a6-84e5-2481b27131aa', effectiveDate: '2023-11-06' },
  },
  {
    name: { en: 'Niraparib', es: 'Niraparib' },
    category: 'anticancer',
    synonyms: ['niraparib tosylate'],
    brands: ['Zejula'],
    purpose: {
      en: 'A targeted treatment for ovarian cancer, given to keep it under control after chemotherapy.',
      es: 'Es un tratamiento dirigido para el cáncer de ovario, que ayuda a mantenerlo controlado tras la quimioterapia.',
    },
    presentations: [createCapsule('100 mg', 'purple', 'white')],
    usualSchedule: 'onceDaily',
    foodRule: 'withOrWithoutFood',
    lateDoseRule: 'skip',
    forbidsRepeatAfterVomiting: true,
    precautions: ['secondCancer', 'lowBloodCounts', 'bloodPressure', 'brainSwelling', 'pregnancy'],
    label: { setId: 'c15c7b7e-4b7f-4489-bbbc-884caeee0669', effectiveDate: '2023-04-26' },
  },
];
