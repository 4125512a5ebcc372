import type { LocalizedText } from '@senda/domain';

export const USUAL_SCHEDULES = {
  onceDaily: { en: 'Usually taken once a day.', es: 'Suele tomarse una vez al día.' },
  onceDailyMorning: {
    en: 'Usually taken once a day, in the morning.',
    es: 'Suele tomarse una vez al día, por la mañana.',
  },
  onceDailyEvening: {
    en: 'Usually taken once a day, in the evening.',
    es: 'Suele tomarse una vez al día, por la noche.',
  },
  onceDailyByInr: {
    en: 'Taken once a day. Your clotting test (INR) sets the dose.',
    es: 'Se toma una vez al día. La dosis depende de tu control de coagulación (INR).',
  },
  onceDailyRampUp: {
    en: 'Taken once a day. The dose often starts low and rises each week for five weeks.',
    es: 'Se toma una vez al día. La dosis suele empezar baja y subir cada semana durante cinco semanas.',
  },
  onceOrTwiceDaily: {
    en: 'Usually taken once or twice a day.',
    es: 'Suele tomarse una o dos veces al día.',
  },
  twiceDaily: { en: 'Usually taken twice a day.', es: 'Suele tomarse dos veces al día.' },
  twiceDaily14Of21: {
    en: 'Usually taken twice a day for 14 days, followed by 7 days of rest.',
    es: 'Suele tomarse dos veces al día durante 14 días, seguidos de 7 días de descanso.',
  },
  twiceDaily10Of28: {
    en: 'Usually taken twice a day from day 1 to day 5 and from day 8 to day 12 of each 28-day cycle.',
    es: 'Suele tomarse dos veces al día los días 1 a 5 y 8 a 12 de un ciclo de 28 días.',
  },
  onceDaily21Of28: {
    en: 'Usually taken once a day for 21 days, followed by 7 days of rest.',
    es: 'Suele tomarse una vez al día durante 21 días, seguidos de 7 días de descanso.',
  },
  onceDaily21Of28OrContinuous: {
    en: 'Usually taken once a day, either for 21 days with 7 days of rest, or with no rest.',
    es: 'Suele tomarse una vez al día, durante 21 días con 7 de descanso o bien sin descanso.',
  },
  onceDaily28Of42OrContinuous: {
    en: 'Usually taken once a day, either for 4 weeks with 2 weeks of rest, or with no rest.',
    es: 'Suele tomarse una vez al día, durante 4 semanas con 2 de descanso o bien sin descanso.',
  },
  onceDaily5Of28OrWithRadiotherapy: {
    en: 'Usually taken once a day: for 5 days in every 28, or for 6 to 7 weeks during radiotherapy.',
    es: 'Suele tomarse una vez al día: 5 días de cada 28, o de 6 a 7 semanas durante la radioterapia.',
  },
  weekly3Of4: {
    en: 'Usually taken weekly for three weeks out of four: days 1, 8 and 15 in each cycle of 28. It is not a daily drug.',
    es: 'Suele tomarse una vez a la semana, los días 1, 8 y 15 de un ciclo de 28. No se toma a diario.',
  },
  weeklyOnly: {
    en: 'Taken once a WEEK. Taking it every day by mistake can be fatal.',
    es: 'Se toma una vez a la SEMANA. Tomarlo a diario por error puede ser mortal.',
  },
  twiceDailyAfterChemotherapy: {
    en: 'Often taken twice a day for one or two days after chemotherapy.',
    es: 'A menudo se toma dos veces al día durante uno o dos días tras la quimioterapia.',
  },
  onceDailyFor3Days: {
    en: 'Usually taken once a day for three days with each cycle of chemotherapy.',
    es: 'Suele tomarse una vez al día durante tres días con cada ciclo de quimioterapia.',
  },
  twiceDailyFor1To2Weeks: {
    en: 'Usually taken twice a day for one to two weeks.',
    es: 'Suele tomarse dos veces al día durante una o dos semanas.',
  },
  asNeeded: {
    en: 'Taken when needed, without passing the daily maximum that you were given.',
    es: 'Se toma cuando hace falta, sin pasar del máximo diario que te hayan indicado.',
  },
  asNeeded4HoursApart: {
    en: 'Taken when needed. Keep to the gap and daily maximum on your pack, and never leave under 4 hours.',
    es: 'Se toma cuando hace falta. Respeta el intervalo y el máximo diario de tu envase, y nunca dejes menos de 4 horas.',
  },
} satisfies Record<string, LocalizedText>;

export const FOOD_RULES = {
  withFood: { en: 'Take it with a meal.', es: 'Tómalo con una comida.' },
  withOrWithoutFood: {
    en: 'You can take it with or without food.',
    es: 'Puedes tomarlo con o sin comida.',
  },
  withFoodIfIntolerant: {
    en: 'If it upsets your stomach, take it with food.',
    es: 'Si te molesta al estómago, tómalo con comida.',
  },
  capsulesWithFood: {
    en: 'Take capsules with a meal. With tablets, it does not matter whether you have eaten.',
    es: 'Toma las cápsulas con una comida. Los comprimidos pueden tomarse con o sin comida.',
  },
  beforeMeal: { en: 'Take it before a meal.', es: 'Tómalo antes de una comida.' },
  halfHourBeforeMeal: {
    en: 'Take it at least 30 minutes before eating.',
    es: 'Tómalo al menos 30 minutos antes de comer.',
  },
  oneHourBeforeMeal: {
    en: 'Take it at least 1 hour before eating.',
    es: 'Tómalo al menos 1 hora antes de comer.',
  },
  afterMeal: { en: 'Take it after a meal.', es: 'Tómalo después de una comida.' },
  afterLowFatMeal: {
    en: 'Take it after a low-fat meal.',
    es: 'Tómalo después de una comida baja en grasa.',
  },
  withinHalfHourAfterMeal: {
    en: 'Take it within 30 minutes after a meal.',
    es: 'Tómalo en los 30 minutos siguientes a una comida.',
  },
  emptyStomach: {
    en: 'Take it on an empty stomach: eat nothing for 2 hours before and 1 hour after.',
    es: 'Tómalo con el estómago vacío: no comas nada desde 2 horas antes hasta 1 hora después.',
  },
  emptyStomachOneHour: {
    en: 'Take it on an empty stomach: eat nothing for 1 hour before and 1 hour after.',
    es: 'Tómalo con el estómago vacío: no comas nada desde 1 hora antes hasta 1 hora después.',
  },
  beforeBreakfast: {
    en: 'Take it on an empty stomach, at least 30 minutes before breakfast.',
    es: 'Tómalo en ayunas, al menos 30 minutos antes del desayuno.',
  },
  consistent: {
    en: 'Take it the same way each time: always with food, or always without.',
    es: 'Tómalo siempre de la misma forma: siempre con comida o siempre sin ella.',
  },
  consistentPreferablyEmpty: {
    en: 'Take it the same way each time, preferably on an empty stomach.',
    es: 'Tómalo siempre de la misma forma, mejor con el estómago vacío.',
  },
} satisfies Record<string, LocalizedText>;

function describeLateWindow(maxHoursLate: number): LocalizedText {
  return {
    en: `You can still take a missed dose if you are less than ${maxHoursLate} hours late. After that, skip it and take the next one at its usual time.`,
    es: `Aún puedes tomar una dosis olvidada si han pasado menos de ${maxHoursLate} horas. Si ha pasado más, sáltatela y toma la siguiente a su hora.`,
  };
}

function describeMinimumGap(minHoursToNextDose: number): LocalizedText {
  return {
    en: `Take a missed dose only if the next one is at least ${minHoursToNextDose} hours away. Otherwise skip it.`,
    es: `Toma una dosis olvidada solo si faltan al menos ${minHoursToNextDose} horas para la siguiente. Si no, sáltatela.`,
  };
}

export const LATE_DOSE_RULES = {
  skip: {
    en: 'Do not make up for a missed dose. Take the next one at its usual time.',
    es: 'No recuperes una dosis olvidada. Toma la siguiente a su hora.',
  },
  sameDay: {
    en: 'You can take a missed dose later on the same day. Never take two doses together to catch up.',
    es: 'Puedes tomar una dosis olvidada más tarde ese mismo día. Nunca tomes una dosis doble para compensar.',
  },
  unlessNextDoseIsNear: {
    en: 'Take a missed dose when you notice. If your next dose is due soon, leave out the missed one.',
    es: 'Toma una dosis olvidada cuando te acuerdes. Si ya casi toca la siguiente, sáltatela.',
  },
  asSoonAsPossible: {
    en: 'Take a missed dose as soon as you can. Do not double the next one.',
    es: 'Toma una dosis olvidada en cuanto puedas. No dupliques la siguiente.',
  },
  doNotDouble: {
    en: 'If you miss a dose, do not double the next one.',
    es: 'Si olvidas una dosis, no dupliques la siguiente.',
  },
  contactPrescriber: {
    en: 'If you miss a dose, ask your care team what to do before you take it.',
    es: 'Si olvidas una dosis, pregunta a tu equipo qué hacer antes de tomarla.',
  },
  within6Hours: describeLateWindow(6),
  within8Hours: describeLateWindow(8),
  within12Hours: describeLateWindow(12),
  if6HoursToNextDose: describeMinimumGap(6),
  if12HoursToNextDose: describeMinimumGap(12),
  if72HoursToNextDose: describeMinimumGap(72),
} satisfies Record<string, LocalizedText>;

export const GENERAL_ADVICE = {
  followPrescription: {
    en: 'Follow the dose and days that you were given, even if they differ from this leaflet.',
    es: 'Sigue la dosis y los días que te han indicado, aunque no coincidan con este prospecto.',
  },
  doNotRepeatAfterVomiting: {
    en: 'If you vomit after a dose, do not take it again. Wait for the next one.',
    es: 'Si vomitas después de una dosis, no la repitas. Espera a la siguiente.',
  },
  doNotChangeAlone: {
    en: 'Talk to your care team before you change the dose.',
    es: 'Habla con tu equipo antes de cambiar la dosis.',
  },
  storeSafely: {
    en: 'Keep it in its own pack, out of the reach of children.',
    es: 'Guárdalo en su envase, fuera del alcance de los niños.',
  },
  askBeforeUse: {
    en: 'Ask your pharmacist before you take it during your treatment.',
    es: 'Consulta a tu farmacéutico antes de tomarlo durante tu tratamiento.',
  },
  readPackLeaflet: {
    en: 'This is a summary. The leaflet in your pack lists all the warnings and side effects.',
    es: 'Esto es un resumen. El prospecto de tu envase recoge todas las advertencias y efectos adversos.',
  },
} satisfies Record<string, LocalizedText>;
