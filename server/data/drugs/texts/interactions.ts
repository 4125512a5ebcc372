import type { DrugClass, LocalizedText } from '@senda/domain';

/**
 * Plain wording for the classes whose names mean nothing to a patient. These sentences are part of
 * the compared text, so they must name no ingredient.
 */
export const CLASS_DESCRIPTIONS: { classes: DrugClass[]; text: LocalizedText }[] = [
  {
    classes: [
      'strongCyp3aInhibitor',
      'moderateCyp3aInhibitor',
      'strongCyp2c8Inhibitor',
      'moderateCyp2c9Inhibitor',
      'pgpInhibitor',
      'bcrpInhibitor',
    ],
    text: {
      en: 'Some drugs make it build up in your body, with more side effects. Several treat infections or the heart.',
      es: 'Algunos fármacos hacen que se acumule en tu cuerpo, con más efectos adversos. Varios tratan infecciones o el corazón.',
    },
  },
  {
    classes: ['strongCyp3aInducer', 'moderateCyp3aInducer', 'moderateCyp2c9Inducer', 'pgpInducer'],
    text: {
      en: 'Some drugs for epilepsy or tuberculosis, and some herbs, make it work less well.',
      es: 'Algunos fármacos para la epilepsia o la tuberculosis, y algunas plantas, reducen su efecto.',
    },
  },
  {
    classes: ['strongCyp2d6Inhibitor', 'strongCyp2c19Inhibitor', 'strongCyp2c19Inducer'],
    text: {
      en: 'Some antidepressants and other drugs change how your body processes it.',
      es: 'Algunos antidepresivos y otros fármacos cambian cómo lo procesa tu cuerpo.',
    },
  },
  {
    classes: [
      'sensitiveCyp3aSubstrate',
      'narrowTherapeuticIndexCyp3aSubstrate',
      'sensitiveCyp2d6Substrate',
      'sensitiveCyp2c19Substrate',
      'cyp2c8Substrate',
      'cyp2c9Substrate',
      'pgpSubstrate',
      'bcrpSubstrate',
    ],
    text: {
      en: 'It can change the level of other drugs, so their doses may need adjusting.',
      es: 'Puede cambiar el nivel de otros fármacos, por lo que quizá haya que ajustar sus dosis.',
    },
  },
  {
    classes: ['qtProlonging'],
    text: {
      en: 'With other drugs that affect the heart rhythm, an irregular heartbeat is more likely.',
      es: 'Con otros fármacos que afectan al ritmo del corazón, es más probable una arritmia.',
    },
  },
  {
    classes: ['protonPumpInhibitor', 'h2ReceptorAntagonist', 'antacid'],
    text: {
      en: 'Some remedies for heartburn change how much of it reaches your blood.',
      es: 'Algunos remedios para el ardor de estómago cambian la cantidad que llega a tu sangre.',
    },
  },
  {
    classes: ['coumarinAnticoagulant', 'directOralAnticoagulant', 'antiplatelet'],
    text: {
      en: 'With some drugs that thin the blood, the risk of bleeding or clots changes.',
      es: 'Con algunos fármacos que hacen la sangre más líquida, cambia el riesgo de sangrado o de coágulos.',
    },
  },
  {
    classes: [
      'serotoninReuptakeInhibitor',
      'serotonergicDrug',
      'monoamineOxidaseInhibitor',
      'tricyclicAntidepressant',
    ],
    text: {
      en: 'It interacts with some drugs for depression, and with others that act in a similar way.',
      es: 'Interacciona con algunos fármacos para la depresión y con otros que actúan de forma parecida.',
    },
  },
];

export const INTERACTION_TEXTS = {
  groupsPrefix: { en: 'Groups to ask about:', es: 'Grupos por los que preguntar:' },
  examplesPrefix: { en: 'Examples to ask about:', es: 'Ejemplos por los que preguntar:' },
  noneListed: {
    en: 'Its label names no specific interaction, which does not rule one out.',
    es: 'Su ficha técnica no cita ninguna interacción concreta, lo que no descarta que exista.',
  },
  tellPharmacist: {
    en: 'Tell your pharmacist about everything that you take, with or without a prescription.',
    es: 'Cuéntale a tu farmacéutico todo lo que tomas, con o sin receta.',
  },
} satisfies Record<string, LocalizedText>;
