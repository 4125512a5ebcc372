import { createEscalationRule, createProtocol, createStopRule } from './builders';
import {
  AIRWAY_SWELLING_SIGN,
  BREATHLESSNESS_SIGN,
  CHEST_PAIN_SIGN,
  createRedFlagQuestion,
  LIMB_SWELLING_SIGN,
} from './sharedQuestions';

export const swellingProtocol = createProtocol({
  title: { en: 'Swelling', es: 'Hinchazón' },
  icon: 'footprints',
  gradingSource: 'CTCAE v5.0: Edema limbs',
  questions: [
    createRedFlagQuestion([
      LIMB_SWELLING_SIGN,
      AIRWAY_SWELLING_SIGN,
      BREATHLESSNESS_SIGN,
      CHEST_PAIN_SIGN,
    ]),
    {
      id: 'location',
      text: { en: 'Where is the swelling?', es: '¿Dónde tienes la hinchazón?' },
      options: [
        {
          id: 'both_sides',
          label: { en: 'Both ankles, legs or hands', es: 'En los dos tobillos, piernas o manos' },
          drugRules: [
            createEscalationRule('contact24h', [
              'abiraterone',
              'dasatinib',
              'imatinib',
              'nilotinib',
              'sunitinib',
            ]),
          ],
        },
        {
          id: 'eyelids',
          label: { en: 'Around my eyes', es: 'Alrededor de los ojos' },
          action: 'contact24h',
        },
        { id: 'abdomen', label: { en: 'My belly', es: 'En la tripa' }, action: 'contact24h' },
        {
          id: 'one_side',
          label: { en: 'Only one leg or arm', es: 'Solo en una pierna o un brazo' },
          action: 'contact24h',
          drugRules: [createStopRule('urgent', ['abemaciclib', 'lenalidomide', 'tamoxifen'])],
        },
        {
          id: 'face_and_neck',
          label: { en: 'My whole face or my neck', es: 'En toda la cara o en el cuello' },
          action: 'urgent',
          nextQuestionId: null,
        },
      ],
    },
    {
      id: 'extent',
      text: { en: 'How noticeable is it?', es: '¿Cuánto se nota?' },
      options: [
        { id: 'slight', label: { en: 'Only when I look closely', es: 'Solo si me fijo bien' } },
        {
          id: 'obvious',
          label: { en: 'It is easy to see', es: 'Se ve a simple vista' },
          hint: {
            en: 'Shoes, rings or clothes are tight',
            es: 'Me aprietan los zapatos, los anillos o la ropa',
          },
          grade: 2,
          action: 'contact24h',
        },
        {
          id: 'gross',
          label: { en: 'It is very large', es: 'Es muy grande' },
          hint: {
            en: 'The skin is stretched, or moving is hard',
            es: 'La piel está tirante o me cuesta moverme',
          },
          grade: 3,
        },
      ],
    },
    {
      id: 'weight_gain',
      text: { en: 'Have you put on weight this week?', es: '¿Has ganado peso esta semana?' },
      options: [
        { id: 'stable', label: { en: 'No, or I do not know', es: 'No, o no lo sé' } },
        {
          id: 'gained',
          label: { en: 'I have gained 2 kg or more', es: 'He ganado 2 kg o más' },
          action: 'contact24h',
        },
      ],
    },
  ],
  advice: {
    selfcare: {
      en: 'Slight swelling often eases with the steps below. Report it again if it grows or affects only one side.',
      es: 'Una hinchazón leve suele mejorar con estos consejos. Vuelve a registrarla si aumenta o afecta a un solo lado.',
    },
    contact24h: {
      en: 'Your team needs to check this swelling. Call at once if it turns painful, red or hot, or if you are short of breath.',
      es: 'Tu equipo debe revisar esta hinchazón. Llama enseguida si duele, se enrojece o se calienta, o si te falta el aire.',
    },
    urgent: {
      en: 'This swelling needs to be assessed now. Do not massage it. If it is hard to breathe or swallow, call emergency services.',
      es: 'Esta hinchazón debe valorarse ahora. No la masajees. Si te cuesta respirar o tragar, llama a emergencias.',
    },
  },
  selfCareSteps: [
    {
      en: 'Raise the swollen part on a pillow when you sit or lie down.',
      es: 'Eleva la zona hinchada con una almohada al sentarte o tumbarte.',
    },
    {
      en: 'Move your ankles often, and avoid standing still for long.',
      es: 'Mueve los tobillos a menudo y evita estar mucho rato de pie.',
    },
    {
      en: 'Use less salt, and wear nothing tight.',
      es: 'Toma menos sal y no lleves nada que te apriete.',
    },
    {
      en: 'Weigh yourself each morning, and record it under Self-control.',
      es: 'Pésate cada mañana y anótalo en Autocontrol.',
    },
  ],
});
