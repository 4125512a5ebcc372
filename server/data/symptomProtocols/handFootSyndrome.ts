import { createAnticancerStopRule, createProtocol, createStopRule } from './builders';
import { createDailyActivityQuestion, createRedFlagQuestion, FEVER_SIGN } from './sharedQuestions';

const PAINFUL_SKIN_RULES = [
  createStopRule('contact24h', [
    'capecitabine',
    'cabozantinib',
    'regorafenib',
    'sorafenib',
    'sunitinib',
  ]),
];

export const handFootSyndromeProtocol = createProtocol({
  title: { en: 'Sore hands or feet', es: 'Manos o pies irritados' },
  icon: 'hand',
  gradingSource: 'CTCAE v5.0: Palmar-plantar erythrodysesthesia syndrome',
  questions: [
    createRedFlagQuestion([
      FEVER_SIGN,
      {
        id: 'infection',
        label: {
          en: 'Pus, or redness moving up an arm or leg',
          es: 'Pus, o rojez que sube por un brazo o una pierna',
        },
        redFlag: 'other',
      },
      {
        id: 'blisters_elsewhere',
        label: {
          en: 'Blisters or peeling on other parts of my body',
          es: 'Ampollas o piel que se desprende en otras zonas',
        },
        redFlag: 'blistering_rash',
      },
    ]),
    {
      id: 'skin_changes',
      text: { en: 'How are your palms and soles?', es: '¿Cómo tienes las palmas y las plantas?' },
      options: [
        {
          id: 'painless',
          label: {
            en: 'Red, dry or tingling, without pain',
            es: 'Rojas, secas o con hormigueo, sin dolor',
          },
        },
        {
          id: 'painful',
          label: { en: 'Red or swollen, and painful', es: 'Rojas o hinchadas, y con dolor' },
          grade: 2,
          action: 'contact24h',
          drugRules: PAINFUL_SKIN_RULES,
        },
        {
          id: 'broken',
          label: {
            en: 'Very painful, with cracks, blisters or sores',
            es: 'Con mucho dolor y grietas, ampollas o heridas',
          },
          grade: 3,
          drugRules: [createAnticancerStopRule('contact24h')],
        },
      ],
    },
    createDailyActivityQuestion('contact24h', PAINFUL_SKIN_RULES),
  ],
  advice: {
    selfcare: {
      en: 'Looking after your skin now can stop this from getting worse. Report it again as soon as it hurts.',
      es: 'Cuidar la piel ahora puede evitar que empeore. Vuelve a registrarlo en cuanto te duela.',
    },
    contact24h: {
      en: 'Your team may need to adjust your treatment so that your skin can heal. Call at once if you see pus or have a fever.',
      es: 'Puede que tu equipo tenga que ajustar el tratamiento para que la piel se recupere. Llama enseguida si ves pus o tienes fiebre.',
    },
    urgent: {
      en: 'Your skin needs to be seen now. Keep it clean and loosely covered.',
      es: 'Deben verte la piel ahora. Mantenla limpia y cubierta sin apretar.',
    },
  },
  selfCareSteps: [
    {
      en: 'Smooth a thick moisturiser or urea cream on unbroken skin 3 times a day.',
      es: 'Ponte una crema hidratante espesa o con urea 3 veces al día, solo en la piel sin heridas.',
    },
    {
      en: 'Avoid hot water, and cool your hands and feet with a damp cloth.',
      es: 'Evita el agua caliente y refresca manos y pies con un paño húmedo.',
    },
    {
      en: 'Wear soft, roomy shoes and cotton socks.',
      es: 'Usa calzado blando y amplio, y calcetines de algodón.',
    },
    {
      en: 'Avoid rubbing and pressure: long walks, tools and cleaning products.',
      es: 'Evita el roce y la presión: caminatas largas, herramientas y productos de limpieza.',
    },
  ],
});
