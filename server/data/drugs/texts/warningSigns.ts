import type { LocalizedText } from '@senda/domain';

/** Precautions that name a symptom and what to do about it. */
export const WARNING_SIGNS = {
  lowBloodCounts: {
    en: 'It can lower your blood counts and defences. Call at once if you have chills or a temperature of 38 °C or more.',
    es: 'Puede bajar tus defensas y otras células de la sangre. Llama enseguida si tienes escalofríos o 38 °C o más.',
  },
  infection: {
    en: 'Infections are more likely. Call at once about a fever, a new cough or burning when you pass urine.',
    es: 'Las infecciones son más probables. Llama enseguida si tienes fiebre, tos nueva o escozor al orinar.',
  },
  fever: {
    en: 'It often causes fever. Call your team before the next dose if you reach 38 °C.',
    es: 'A menudo causa fiebre. Llama a tu equipo antes de la siguiente dosis si llegas a 38 °C.',
  },
  bleeding: {
    en: 'It can make you bleed more easily. Get urgent help for black stools, vomiting blood or bleeding that does not stop.',
    es: 'Puede hacer que sangres con más facilidad. Pide ayuda urgente si tienes heces negras, vomitas sangre o un sangrado no para.',
  },
  smallVesselClots: {
    en: 'Call at once if purple spots appear on your skin, above all with fever or confusion.',
    es: 'Llama enseguida si te salen manchas moradas en la piel, sobre todo con fiebre o confusión.',
  },
  clots: {
    en: 'It can cause blood clots. Get urgent help for a swollen, painful leg or sudden breathlessness.',
    es: 'Puede causar coágulos. Pide ayuda urgente si se te hincha y te duele una pierna o te falta el aire de repente.',
  },
  heartAttack: {
    en: 'It can affect the heart or arteries. Chest pain, slurred speech or a weak arm or leg is an emergency.',
    es: 'Puede afectar al corazón o a las arterias. El dolor en el pecho, hablar con dificultad o perder fuerza en un brazo o una pierna es una emergencia.',
  },
  heartFailure: {
    en: 'It can weaken the heart. Call if you are short of breath lying down or your ankles swell.',
    es: 'Puede debilitar el corazón. Llama si te falta el aire al tumbarte o se te hinchan los tobillos.',
  },
  heartRhythm: {
    en: 'It can upset the heart rhythm. Get urgent help if you faint or your heart races or skips beats.',
    es: 'Puede alterar el ritmo del corazón. Pide ayuda urgente si te desmayas o notas latidos muy rápidos o irregulares.',
  },
  slowPulse: {
    en: 'It can slow your pulse. Call if you feel dizzy or faint.',
    es: 'Puede hacer más lento tu pulso. Llama si te mareas o sientes que te vas a desmayar.',
  },
  lungs: {
    en: 'It can affect the lungs. Call at once about a new cough or breathlessness.',
    es: 'Puede afectar a los pulmones. Llama enseguida si empiezas con tos o te falta el aire.',
  },
  liver: {
    en: 'It can harm the liver. Call if your skin or eyes turn yellow or your urine turns dark.',
    es: 'Puede dañar el hígado. Llama si la piel o los ojos se te ponen amarillos o la orina sale oscura.',
  },
  kidneys: {
    en: 'It can affect the kidneys. Call if you pass much less urine than usual.',
    es: 'Puede afectar a los riñones. Llama si orinas mucho menos de lo habitual.',
  },
  diarrhoea: {
    en: 'Diarrhoea can dehydrate you quickly. Drink often, and call if you have 4 or more extra stools in a day.',
    es: 'La diarrea puede deshidratarte rápido. Bebe a menudo y llama si haces 4 o más deposiciones de más en un día.',
  },
  bowelInfection: {
    en: 'Call about watery diarrhoea that does not settle: it may be a bowel infection.',
    es: 'Llama si tienes diarrea líquida que no cede: puede ser una infección intestinal.',
  },
  abdominalPain: {
    en: 'Severe or sudden pain in the belly needs urgent care.',
    es: 'Un dolor de barriga fuerte o repentino necesita atención urgente.',
  },
  bowelBlockage: {
    en: 'Call if your belly swells and you cannot pass stools or wind.',
    es: 'Llama si se te hincha la barriga y no puedes hacer de vientre ni expulsar gases.',
  },
  soreMouth: {
    en: 'It can cause mouth sores. Tell your team early, and call if eating becomes hard.',
    es: 'Puede causar llagas en la boca. Avisa pronto a tu equipo y llama si te cuesta comer.',
  },
  skin: {
    en: 'Report any rash. A rash with blisters or peeling skin is an emergency.',
    es: 'Avisa de cualquier erupción. Si tiene ampollas o la piel se desprende, es una emergencia.',
  },
  skinNecrosis: {
    en: 'Get urgent help if an area of skin or a toe turns dark and painful.',
    es: 'Pide ayuda urgente si una zona de la piel o un dedo del pie se oscurece y duele.',
  },
  handFoot: {
    en: 'Your palms and soles may turn red or sore. Moisturise them, and call if they hurt.',
    es: 'Las palmas y las plantas pueden enrojecer o doler. Hidrátalas y llama si te duelen.',
  },
  allergy: {
    en: 'A swollen face or throat, or trouble breathing, may be an allergy and is an emergency.',
    es: 'La hinchazón de cara o garganta, o la dificultad para respirar, puede ser una alergia y es una emergencia.',
  },
  swelling: {
    en: 'You may retain fluid. Tell your team about swelling or quick weight gain.',
    es: 'Puedes retener líquidos. Avisa a tu equipo si notas hinchazón o ganas peso rápido.',
  },
  eyes: {
    en: 'Call about eye pain, a red eye or any change in your sight.',
    es: 'Llama si te duele un ojo, se te pone rojo o notas cualquier cambio en la vista.',
  },
  seizure: {
    en: 'It can trigger seizures. Tell your team if you have ever had one.',
    es: 'Puede provocar convulsiones. Avisa a tu equipo si alguna vez has tenido una.',
  },
  brainSwelling: {
    en: 'A severe headache with confusion or loss of sight is an emergency.',
    es: 'Un dolor de cabeza fuerte con confusión o pérdida de visión es una emergencia.',
  },
  confusion: {
    en: 'Call if you become confused, very drowsy or unusually weak.',
    es: 'Llama si notas confusión, mucha somnolencia o una debilidad fuera de lo normal.',
  },
  neuropathy: {
    en: 'Tell your team about tingling, numbness or burning in your hands or feet.',
    es: 'Avisa a tu equipo si notas hormigueo, adormecimiento o quemazón en manos o pies.',
  },
  muscles: {
    en: 'Call about muscle pain or weakness with no clear cause, above all with dark urine.',
    es: 'Llama si tienes dolor o debilidad muscular sin causa clara, sobre todo con orina oscura.',
  },
  movements: {
    en: 'Get urgent help for movements that you cannot control, or stiff muscles with fever.',
    es: 'Pide ayuda urgente si tienes movimientos que no controlas o rigidez muscular con fiebre.',
  },
  serotoninSyndrome: {
    en: 'Get urgent help for agitation with sweating, trembling and a fast pulse.',
    es: 'Pide ayuda urgente si notas agitación con sudores, temblor y pulso rápido.',
  },
  mood: {
    en: 'Get help at once if your mood gets worse or you think of harming yourself.',
    es: 'Pide ayuda enseguida si tu ánimo empeora o piensas en hacerte daño.',
  },
  slowBreathing: {
    en: 'It can cause dependence and slow your breathing. Avoid alcohol. Being hard to wake is an emergency.',
    es: 'Puede crear dependencia y hacer más lenta la respiración. Evita el alcohol. Si cuesta despertarte, es una emergencia.',
  },
  anaemia: {
    en: 'It can cause anaemia. Call if you are unusually pale, tired or breathless.',
    es: 'Puede causar anemia. Llama si notas más palidez, cansancio o falta de aire de lo normal.',
  },
  adrenal: {
    en: 'It can affect the adrenal glands. Call about marked weakness with dizziness or vomiting.',
    es: 'Puede afectar a las glándulas suprarrenales. Llama si notas mucha debilidad con mareo o vómitos.',
  },
  vaginalBleeding: {
    en: 'It can affect the lining of the womb. Report any unexpected vaginal bleeding.',
    es: 'Puede afectar al interior del útero. Avisa de cualquier sangrado vaginal inesperado.',
  },
  digoxinToxicity: {
    en: 'Nausea, confusion or blurred or yellow sight can mean that the level is too high. Call at once.',
    es: 'Las náuseas, la confusión o la visión borrosa o amarilla pueden indicar un nivel demasiado alto. Llama enseguida.',
  },
  lacticAcidosis: {
    en: 'Call if vomiting or diarrhoea is dehydrating you: acid can build up in the blood. Mention it before a scan with contrast.',
    es: 'Llama si los vómitos o la diarrea te están deshidratando: puede acumularse ácido en la sangre. Menciónalo antes de una prueba con contraste.',
  },
  capecitabineStopSigns: {
    en: 'Stop and call at once if you pass at least 4 more stools a day than usual or have diarrhoea at night, vomit twice in a day, eat much less, or have a sore mouth, hands or feet that are red and hurt, a temperature of 38 °C or more, or chest pain.',
    es: 'Deja de tomarlo y llama enseguida si: haces 4 o más deposiciones de más al día o tienes diarrea de noche, vomitas dos veces en un día, comes mucho menos, te duele la boca, tienes manos o pies rojos y doloridos, 38 °C o más, o dolor en el pecho.',
  },
} satisfies Record<string, LocalizedText>;
