import type { LocalizedText } from '@senda/domain';

/** Precautions about tests, other conditions and daily life. */
export const GENERAL_PRECAUTIONS = {
  bloodPressure: {
    en: 'It can raise your blood pressure. Measure it as often as your team asks.',
    es: 'Puede subirte la tensión. Mídela con la frecuencia que te pida tu equipo.',
  },
  highBloodSugar: {
    en: 'It can raise your blood sugar. Tell your team if you are very thirsty or have diabetes.',
    es: 'Puede subirte el azúcar. Avisa a tu equipo si tienes mucha sed o diabetes.',
  },
  lowBloodSugar: {
    en: 'Your blood sugar can drop, above all with diabetes drugs. Watch for sweating and shaking.',
    es: 'Puede bajarte el azúcar, sobre todo con fármacos para la diabetes. Vigila si notas sudor y temblor.',
  },
  electrolytes: {
    en: 'It can change the salts in your blood. Report cramps or palpitations.',
    es: 'Puede alterar las sales de la sangre. Avisa si tienes calambres o palpitaciones.',
  },
  thyroid: {
    en: 'It can affect the thyroid, which blood tests will check.',
    es: 'Puede afectar al tiroides, que se controla con análisis de sangre.',
  },
  urineProtein: {
    en: 'Your urine may be tested for protein. Tell your team if it turns foamy.',
    es: 'Pueden analizarte la orina en busca de proteínas. Avisa si sale espumosa.',
  },
  cholesterol: { en: 'It can raise your cholesterol.', es: 'Puede subirte el colesterol.' },
  vitaminB12: {
    en: 'Long use can lower your vitamin B12.',
    es: 'El uso prolongado puede bajar tu vitamina B12.',
  },
  bones: {
    en: 'Over time it can weaken the bones. Ask whether yours need checking.',
    es: 'Con el tiempo puede debilitar los huesos. Pregunta si conviene revisarlos.',
  },
  jaw: {
    en: 'Talk to your team before dental work, and report jaw pain.',
    es: 'Habla con tu equipo antes de un tratamiento dental y avisa si te duele la mandíbula.',
  },
  woundHealing: {
    en: 'Wounds may heal slowly. Tell your team before any operation.',
    es: 'Las heridas pueden tardar en curar. Avisa a tu equipo antes de cualquier operación.',
  },
  procedures: {
    en: 'Mention it before any operation or spinal injection, and if you have an artificial heart valve.',
    es: 'Menciónalo antes de una operación o una punción en la espalda, y si llevas una válvula cardiaca artificial.',
  },
  dizziness: {
    en: 'It can make you tired or unsteady. Take care on stairs, and do not drive if it does.',
    es: 'Puede causar cansancio o inestabilidad. Ten cuidado en las escaleras y no conduzcas si te ocurre.',
  },
  secondCancer: {
    en: 'Other cancers can appear during or after treatment. Keep your check-ups, and report new lumps or skin marks.',
    es: 'Pueden aparecer otros tumores durante o después del tratamiento. Acude a tus revisiones y avisa de bultos o manchas nuevos.',
  },
  tumourLysis: {
    en: 'At the start, dying cancer cells can overload the kidneys. Drink as your team tells you and keep every blood test.',
    es: 'Al principio, las células tumorales que mueren pueden sobrecargar los riñones. Bebe lo que te indique tu equipo y no faltes a los análisis.',
  },
  vaccines: {
    en: 'Ask your team before you have any vaccine.',
    es: 'Consulta a tu equipo antes de ponerte cualquier vacuna.',
  },
  pregnancy: {
    en: 'It can harm an unborn baby. Ask your team about contraception for you or your partner.',
    es: 'Puede dañar al feto. Pregunta a tu equipo qué anticoncepción necesitáis tú o tu pareja.',
  },
  contraception: {
    en: 'Hormonal contraceptives may fail. Ask about a second method.',
    es: 'Los anticonceptivos hormonales pueden fallar. Pregunta por un segundo método.',
  },
  dpdDeficiency: {
    en: 'People who lack the enzyme DPD can have very severe side effects. Ask whether you have been tested.',
    es: 'Quien carece de la enzima DPD puede tener efectos adversos muy graves. Pregunta si te han hecho la prueba.',
  },
  geneticTest: {
    en: 'Genes change how some people respond to it. Your doctor may offer a test.',
    es: 'Los genes cambian cómo responden algunas personas. Tu médico puede proponerte una prueba.',
  },
  clottingTests: {
    en: 'If you have clotting tests (INR), you may need extra ones whenever a drug starts or stops.',
    es: 'Si te haces controles de coagulación (INR), puedes necesitar más cada vez que empieces o dejes un fármaco.',
  },
  doNotStop: {
    en: 'Stopping it suddenly can harm you. Talk to your doctor first.',
    es: 'Dejarlo de golpe puede perjudicarte. Habla antes con tu médico.',
  },
  liverDisease: {
    en: 'Tell your team if you have liver disease: the dose may need to change.',
    es: 'Avisa a tu equipo si tienes una enfermedad del hígado: puede hacer falta cambiar la dosis.',
  },
  kidneyFunction: {
    en: 'Your kidney function may need checking. Tell your team if you have kidney disease.',
    es: 'Puede hacer falta controlar tus riñones. Avisa a tu equipo si tienes una enfermedad renal.',
  },
  myasthenia: {
    en: 'Tell your doctor if you have myasthenia gravis: it can get worse.',
    es: 'Avisa a tu médico si tienes miastenia gravis: puede empeorar.',
  },
  weeklyDosing: {
    en: 'Take it only on your chosen day of the week. If you take an extra dose, get urgent help even if you feel well.',
    es: 'Tómalo solo el día de la semana que tengas fijado. Si tomas una dosis de más, pide ayuda urgente aunque te encuentres bien.',
  },
  overdose: {
    en: 'Too much harms the liver, more so with alcohol. Many cold remedies also contain it.',
    es: 'En exceso daña el hígado, y más con alcohol. Muchos antigripales también lo contienen.',
  },
  choking: {
    en: 'Swallow it one at a time with plenty of water. Tell your team if swallowing is hard.',
    es: 'Trágalo de uno en uno con abundante agua. Avisa a tu equipo si te cuesta tragar.',
  },
  openedCapsules: {
    en: 'Never open or chew the capsules. If the powder touches your skin, wash it off at once.',
    es: 'No abras ni mastiques las cápsulas. Si el polvo te toca la piel, lávala enseguida.',
  },
  goutFlare: {
    en: 'Gout can flare up during the first weeks.',
    es: 'Puedes tener ataques de gota durante las primeras semanas.',
  },
  discolouration: {
    en: 'It turns urine, sweat and tears orange, and can stain contact lenses.',
    es: 'Tiñe de naranja la orina, el sudor y las lágrimas, y puede manchar las lentillas.',
  },
  sunlight: {
    en: 'Your skin burns more easily. Cover up and use sunscreen.',
    es: 'La piel se quema con más facilidad. Cúbrete y usa protector solar.',
  },
  hidesFever: {
    en: 'It can hide a fever. During cancer treatment, take your temperature before each dose.',
    es: 'Puede ocultar la fiebre. Durante el tratamiento oncológico, tómate la temperatura antes de cada dosis.',
  },
  avoidBrivudine: {
    en: 'Never take brivudine (Nervinex), a drug for shingles: together they can be fatal. Tell any doctor who treats you.',
    es: 'No tomes nunca brivudina (Nervinex), un fármaco para el herpes zóster: juntos pueden ser mortales. Díselo a cualquier médico que te atienda.',
  },
  avoidFluoropyrimidines: {
    en: 'Never take it with capecitabine, fluorouracil (also as a cream), tegafur or flucytosine: together they can be fatal. Four weeks must pass before any of them starts.',
    es: 'No lo tomes nunca con capecitabina, fluorouracilo (tampoco en crema), tegafur o flucitosina: juntos pueden ser mortales. Deben pasar cuatro semanas antes de empezar cualquiera de ellos.',
  },
  weakensDrugs: {
    en: 'It makes the body clear many drugs faster, so your treatment may stop working.',
    es: 'Hace que el cuerpo elimine antes muchos fármacos, por lo que tu tratamiento puede dejar de funcionar.',
  },
  strengthensDrugs: {
    en: 'It makes many drugs build up in the body. Having it at another time of day does not prevent this.',
    es: 'Hace que muchos fármacos se acumulen en el cuerpo. Tomarlo a otra hora del día no lo evita.',
  },
} satisfies Record<string, LocalizedText>;
