import { describe, expect, it } from 'vitest';
import { createCatalog, createDrugBody, createSubject } from './test/factories';
import type { DrugCatalog } from './drugCatalog';
import { getInteractionAlert } from './interactionAlert';
import { findInteractions, type InteractionCheck } from './interactions';

const TODAY = '2027-03-01';
const RED_ADVICE = { en: 'Call now.', es: 'Llama ahora.' };

const CATALOG = createCatalog(
  createDrugBody('Capecitabine', {
    brands: ['Xeloda'],
    interactionText: { en: 'Avoid rifampin, esomeprazole and kava.', es: 'Evita Epanutin.' },
    interactingIngredients: ['folic acid'],
    interactingClasses: ['coumarinAnticoagulant'],
    contraindications: [{ ingredient: 'brivudine', washoutDays: 28, advice: RED_ADVICE }],
  }),
  createDrugBody('Brivudine', { brands: ['Nervinex'] }),
  createDrugBody('Warfarin'),
  createDrugBody('Omeprazole'),
  createDrugBody('Phenytoin', { brands: ['Epanutin'] }),
  createDrugBody('Rifampicin', { synonyms: ['rifampin'] }),
  createDrugBody('Rifampicin/isoniazid'),
);

function checkNames(
  firstName: string,
  secondName: string,
  catalog: DrugCatalog = CATALOG,
): InteractionCheck {
  return findInteractions(catalog, createSubject(firstName), [createSubject(secondName)], TODAY);
}

function listLevels(check: InteractionCheck): string[] {
  return check.interactions.map(({ level }) => level);
}

describe('text comparison', () => {
  it('warns when the existing drug names the added one by a synonym', () => {
    expect(listLevels(checkNames('Rifampicin', 'Capecitabine'))).toEqual(['amber']);
  });

  it('warns when the added drug names the existing one', () => {
    expect(listLevels(checkNames('Capecitabine', 'Rifampicin'))).toEqual(['amber']);
  });

  it('matches a brand in the Spanish text', () => {
    expect(listLevels(checkNames('Phenytoin', 'Capecitabine'))).toEqual(['amber']);
  });

  it('does not match a name inside a longer word', () => {
    expect(listLevels(checkNames('Omeprazole', 'Capecitabine'))).toEqual([]);
  });

  it('matches a component of a combination', () => {
    const subject = createSubject('Rifinah', { drugId: 'rifampicin-isoniazid' });

    const check = findInteractions(CATALOG, subject, [createSubject('Capecitabine')], TODAY);

    expect(listLevels(check)).toEqual(['amber']);
  });

  it('matches the text of an imported label', () => {
    const sourceLabel = { setId: 'a', effectiveDate: null, interactionText: 'Avoid digoxin.' };
    const catalog = createCatalog(createDrugBody('Examplinib', { sourceLabel }));

    expect(listLevels(checkNames('Digoxina', 'Examplinib', catalog))).toEqual(['amber']);
  });
});

describe('class matching', () => {
  it('explains a match by its class', () => {
    expect(checkNames('Warfarin', 'Capecitabine').interactions[0]?.explanation.en).toBe(
      'Capecitabine can interact with coumarin anticoagulants. Warfarin is in that group.',
    );
  });

  it('uses a membership that the centre added', () => {
    const catalog = createCatalog(
      createDrugBody('Examplinib', { interactingClasses: ['strongCyp3aInhibitor'] }),
      createDrugBody('Novoconazole', { additionalClasses: ['strongCyp3aInhibitor'] }),
    );

    expect(listLevels(checkNames('Novoconazole', 'Examplinib', catalog))).toEqual(['amber']);
  });
});

describe('ingredients studied without effect', () => {
  const studiedDrug = createDrugBody('Examplinib', {
    interactionText: { en: 'Warfarin had no effect.', es: 'La warfarina no tuvo efecto.' },
    interactingClasses: ['coumarinAnticoagulant'],
    nonInteractingIngredients: ['warfarin'],
  });

  it('match neither the text nor the classes of that drug', () => {
    expect(listLevels(checkNames('Warfarin', 'Examplinib', createCatalog(studiedDrug)))).toEqual(
      [],
    );
  });

  it('still warn when their own entry names the drug', () => {
    const catalog = createCatalog(
      studiedDrug,
      createDrugBody('Warfarin', { interactingIngredients: ['examplinib'] }),
    );

    expect(listLevels(checkNames('Warfarin', 'Examplinib', catalog))).toEqual(['amber']);
  });
});

describe('free text', () => {
  it.each(['warfarina sódica', 'WARFARIN 5mg', 'Warfarina Cinfa 2,5 mg comprimidos EFG'])(
    'checks %s',
    name => {
      expect(checkNames(name, 'Xeloda500')).toMatchObject({
        isChecked: true,
        interactions: [{ level: 'amber' }],
      });
    },
  );

  it.each(['Herbal mix', 'Omeprazole with mistletoe', '500', '???', 'варфарин'])(
    'reports %s as not checked',
    name => {
      expect(checkNames(name, 'Capecitabine')).toMatchObject({
        isChecked: false,
        interactions: [],
      });
    },
  );

  it.each(['Phenprocoumon', 'Ácido fólico', 'Kava tea'])(
    'warns about %s, which has no entry, without calling it checked',
    name => {
      expect(checkNames(name, 'Capecitabine')).toMatchObject({
        isChecked: false,
        interactions: [{ level: 'amber' }],
      });
    },
  );

  it('lists the other medications that could not be checked', () => {
    expect(checkNames('Capecitabine', 'Herbal mix').uncheckedMedications).toMatchObject([
      { medicationId: 'Herbal mix' },
    ]);
  });
});

describe('duplicates', () => {
  it('finds the same ingredient under a brand', () => {
    expect(checkNames('Xeloda', 'Capecitabine').duplicates).toMatchObject([
      { medicationId: 'Capecitabine' },
    ]);
  });

  it('does not confuse vitamins that differ by a number', () => {
    expect(checkNames('Vitamin B6', 'Vitamin B12').duplicates).toEqual([]);
  });

  it('does not compare a medication with itself', () => {
    const subject = createSubject('Capecitabine');

    expect(findInteractions(CATALOG, subject, [subject], TODAY).duplicates).toEqual([]);
  });
});

describe('treatment periods', () => {
  function checkAfterEnd(name: string, endDate: string, startDate = TODAY): InteractionCheck {
    const subject = createSubject('Capecitabine', { startDate });
    return findInteractions(CATALOG, subject, [createSubject(name, { endDate })], TODAY);
  }

  it('warns on the last day of the other drug', () => {
    expect(listLevels(checkAfterEnd('Warfarin', TODAY))).toEqual(['amber']);
  });

  it('does not warn after the other drug has ended', () => {
    expect(listLevels(checkAfterEnd('Warfarin', '2027-02-28'))).toEqual([]);
  });

  it('is red 28 days after brivudine ended', () => {
    expect(listLevels(checkAfterEnd('Nervinex', '2027-02-01'))).toEqual(['red']);
  });

  it('does not warn 29 days after brivudine ended', () => {
    expect(listLevels(checkAfterEnd('Nervinex', '2027-01-31'))).toEqual([]);
  });

  it('does not warn when capecitabine starts after the washout', () => {
    expect(listLevels(checkAfterEnd('Brivudine', '2027-02-20', '2027-03-21'))).toEqual([]);
  });

  it('lists a red interaction before an amber one', () => {
    const others = [createSubject('Warfarin'), createSubject('Brivudine')];

    const check = findInteractions(CATALOG, createSubject('Capecitabine'), others, TODAY);

    expect(listLevels(check)).toEqual(['red', 'amber']);
  });
});

describe('getInteractionAlert', () => {
  it.each([
    ['Warfarin', 'amber', 'Added Warfarin: interaction with Capecitabine'],
    ['Brivudine', 'red', 'Added Brivudine: interaction with Capecitabine'],
    ['Xeloda', 'amber', 'Added Xeloda: duplicate ingredient'],
    ['Herbal mix', 'amber', 'Added Herbal mix: interactions not checked'],
  ])('alerts for %s at level %s', (name, expectedLevel, expectedTitle) => {
    expect(getInteractionAlert(checkNames(name, 'Capecitabine'))).toMatchObject({
      level: expectedLevel,
      title: { en: expectedTitle },
    });
  });

  it('returns null when the check found nothing', () => {
    expect(getInteractionAlert(checkNames('Omeprazole', 'Capecitabine'))).toBeNull();
  });
});
