import type { Language } from '../common';
import type { DrugForm } from '../drugs';
import { formatDoseDays } from './cycles';
import { getScheduledDose } from './medications';
import type { Dose, MedicationInput, Regimen } from './medicationSchemas';

// Dose wording is defined here so that the phone, the console, alerts and exports state a dose alike.

type UnitNames = readonly [singular: string, plural: string];

const UNIT_NAMES: Record<DrugForm, Record<Language, UnitNames>> = {
  tablet: { en: ['tablet', 'tablets'], es: ['comprimido', 'comprimidos'] },
  capsule: { en: ['capsule', 'capsules'], es: ['cápsula', 'cápsulas'] },
  liquid: { en: ['ml', 'ml'], es: ['ml', 'ml'] },
  drops: { en: ['drop', 'drops'], es: ['gota', 'gotas'] },
  sachet: { en: ['sachet', 'sachets'], es: ['sobre', 'sobres'] },
  injection: { en: ['injection', 'injections'], es: ['inyección', 'inyecciones'] },
  patch: { en: ['patch', 'patches'], es: ['parche', 'parches'] },
  cream: { en: ['application', 'applications'], es: ['aplicación', 'aplicaciones'] },
  inhaler: { en: ['puff', 'puffs'], es: ['inhalación', 'inhalaciones'] },
  other: { en: ['dose', 'doses'], es: ['dosis', 'dosis'] },
};

const WEEKDAY_NAMES: Record<Language, readonly string[]> = {
  en: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
  es: ['lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado', 'domingo'],
};

/** Forms whose strength is the content of one unit. */
const COUNTABLE_FORMS: readonly DrugForm[] = ['tablet', 'capsule', 'sachet'];

/** Three digits after a separator do not match: `1,000 mg` may mean one or one thousand. */
const SIMPLE_STRENGTH_PATTERN = /^(\d+(?:[.,]\d{1,2})?)\s*(mg|g|mcg|µg)$/i;

function formatAmount(value: number, language: Language): string {
  const [integerPart = '', fractionPart] = String(Number(value.toFixed(4))).split('.');
  if (language === 'es') {
    return fractionPart ? `${integerPart},${fractionPart}` : integerPart;
  }
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
}

export function getDoseUnitName(form: DrugForm, quantity: number, language: Language): string {
  const [singular, plural] = UNIT_NAMES[form][language];
  return quantity === 1 ? singular : plural;
}

/** Returns `3 tablets`, or `2 tablets of 20 mg + 1 tablet of 15 mg` for two strengths. */
export function formatDoseQuantity(dose: Dose, language: Language): string {
  const formatUnits = (quantity: number): string =>
    `${formatAmount(quantity, language)} ${getDoseUnitName(dose.form, quantity, language)}`;
  if (dose.extraUnits === null) {
    return formatUnits(dose.quantity);
  }
  const preposition = { en: 'of', es: 'de' }[language];
  return [dose, dose.extraUnits]
    .map(({ quantity, strength }) =>
      strength ? `${formatUnits(quantity)} ${preposition} ${strength}` : formatUnits(quantity),
    )
    .join(' + ');
}

/** Returns `1,500 mg`, or null when the strengths do not give an unambiguous total. */
export function formatDoseTotal(dose: Dose, language: Language): string | null {
  if (!COUNTABLE_FORMS.includes(dose.form)) {
    return null;
  }
  const units = new Set<string>();
  let total = 0;
  for (const { quantity, strength } of dose.extraUnits ? [dose, dose.extraUnits] : [dose]) {
    const [, amount, unit] = SIMPLE_STRENGTH_PATTERN.exec(strength) ?? [];
    if (amount === undefined || unit === undefined) {
      return null;
    }
    units.add(unit.toLowerCase());
    total += quantity * Number(amount.replace(',', '.'));
  }
  return units.size === 1 ? `${formatAmount(total, language)} ${[...units].join()}` : null;
}

/** Returns `3 tablets · 1,500 mg`. */
export function formatDose(dose: Dose, language: Language): string {
  const quantityText = formatDoseQuantity(dose, language);
  const totalText = formatDoseTotal(dose, language);
  if (totalText !== null) {
    return `${quantityText} · ${totalText}`;
  }
  return dose.strength && !dose.extraUnits ? `${quantityText} (${dose.strength})` : quantityText;
}

/** Returns `Capecitabine 500 mg`. */
export function formatMedicationName(medication: { name: string; strength: string }): string {
  return `${medication.name} ${medication.strength}`.trim();
}

/** Returns `14 days on, 7 off`, `Days 1–5, 8–12 of 28` and so on. */
export function formatRegimen(regimen: Regimen, language: Language): string {
  switch (regimen.type) {
    case 'daily':
      return { en: 'Every day', es: 'Todos los días' }[language];
    case 'onOff': {
      const { daysOn, daysOff } = regimen;
      return {
        en: `${daysOn} ${daysOn === 1 ? 'day' : 'days'} on, ${daysOff} off`,
        es: `${daysOn} ${daysOn === 1 ? 'día' : 'días'} de toma y ${daysOff} de descanso`,
      }[language];
    }
    case 'cycleDays': {
      const days = formatDoseDays(regimen.doseDays);
      const isSingleDay = regimen.doseDays.length === 1;
      return {
        en: `${isSingleDay ? 'Day' : 'Days'} ${days} of ${regimen.lengthDays}`,
        es: `${isSingleDay ? 'Día' : 'Días'} ${days} de ${regimen.lengthDays}`,
      }[language];
    }
    case 'weekdays': {
      const names = WEEKDAY_NAMES[language]
        .filter((_, index) => regimen.weekdays.includes(index + 1))
        .join(', ');
      return { en: `Every ${names}`, es: `Cada ${names}` }[language];
    }
    case 'asNeeded':
      return {
        en: `When needed · at most ${regimen.maxPerDay} a day`,
        es: `Si hace falta · máximo ${regimen.maxPerDay} al día`,
      }[language];
  }
}

type Dosing = Pick<MedicationInput, 'form' | 'strength' | 'regimen' | 'doseTimes'>;
type TimeFormatter = (localTime: string) => string;

/** Returns `4 tablets at 09:00` for each time of day, or `1 tablet each time` when as needed. */
export function formatDoseLines(
  medication: Dosing,
  language: Language,
  formatTime: TimeFormatter = localTime => localTime,
): string[] {
  if (medication.regimen.type === 'asNeeded') {
    const quantity = formatDoseQuantity(getScheduledDose(medication, medication.regimen), language);
    return [{ en: `${quantity} each time`, es: `${quantity} cada vez` }[language]];
  }
  return medication.doseTimes.map(doseTime => {
    const quantity = formatDoseQuantity(getScheduledDose(medication, doseTime), language);
    const time = formatTime(doseTime.time);
    return { en: `${quantity} at ${time}`, es: `${quantity} a las ${time}` }[language];
  });
}

/** Returns `4 tablets at 09:00 · 3 tablets at 21:00`. */
export function formatDoseTimes(
  medication: Dosing,
  language: Language,
  formatTime?: TimeFormatter,
): string {
  return formatDoseLines(medication, language, formatTime).join(' · ');
}
