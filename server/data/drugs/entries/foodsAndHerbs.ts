import type { DrugEntry } from '../drugEntry';

export const FOODS_AND_HERBS_ENTRIES: DrugEntry[] = [
  {
    name: { en: "St John's wort", es: 'Hierba de San Juan' },
    category: 'food_or_herb',
    synonyms: ["Saint John's wort", 'hypericum', 'Hypericum perforatum', 'hipérico'],
    purpose: {
      en: 'A herb sold for low mood, in capsules and teas.',
      es: 'Es una planta que se vende para el ánimo bajo, en cápsulas e infusiones.',
    },
    presentations: [],
    precautions: ['weakensDrugs', 'sunlight'],
    interactingClasses: [
      'sensitiveCyp3aSubstrate',
      'narrowTherapeuticIndexCyp3aSubstrate',
      'coumarinAnticoagulant',
      'directOralAnticoagulant',
      'hormonalContraceptive',
      'serotoninReuptakeInhibitor',
    ],
  },
  {
    name: { en: 'Grapefruit', es: 'Pomelo' },
    category: 'food_or_herb',
    synonyms: ['grapefruit juice', 'zumo de pomelo', 'toronja'],
    purpose: {
      en: 'A fruit that changes how the body handles some drugs, fresh or as juice.',
      es: 'Es una fruta que cambia cómo procesa el cuerpo algunos fármacos, fresca o en zumo.',
    },
    presentations: [],
    precautions: ['strengthensDrugs'],
    interactingClasses: ['sensitiveCyp3aSubstrate', 'narrowTherapeuticIndexCyp3aSubstrate'],
  },
];
