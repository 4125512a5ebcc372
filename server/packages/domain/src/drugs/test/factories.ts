import {
  createDrugCatalog,
  createDrugId,
  createEmptyDrugBody,
  type DrugBody,
  type DrugCatalog,
  type InteractionSubject,
} from '..';

const SAMPLE_TEXT = { en: 'Ask your team.', es: 'Consulta a tu equipo.' };

/** Returns a publishable body whose English name is its active ingredient. */
export function createDrugBody(name: string, overrides: Partial<DrugBody> = {}): DrugBody {
  return {
    ...createEmptyDrugBody(),
    name: { en: name, es: name },
    activeIngredient: name.toLowerCase(),
    leaflet: SAMPLE_TEXT,
    recommendations: SAMPLE_TEXT,
    precautions: SAMPLE_TEXT,
    interactionText: SAMPLE_TEXT,
    ...overrides,
  };
}

export function createCatalog(...bodies: DrugBody[]): DrugCatalog {
  return createDrugCatalog(
    bodies.map(body => ({ key: createDrugId(body.activeIngredient), body })),
  );
}

/** Returns a free-text medication that started on 1 January 2027 and has no end. */
export function createSubject(
  name: string,
  overrides: Partial<InteractionSubject> = {},
): InteractionSubject {
  return { id: name, drugId: null, name, startDate: '2027-01-01', endDate: null, ...overrides };
}
