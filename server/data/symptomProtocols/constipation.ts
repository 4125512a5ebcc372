import { createProtocol } from './builders';
import {
  ABDOMINAL_PAIN_SIGN,
  BLEEDING_SIGN,
  createRedFlagQuestion,
  FEVER_SIGN,
  NERVE_COMPRESSION_SIGN,
} from './sharedQuestions';

export const constipationProtocol = createProtocol({
  title: { en: 'Constipation', es: 'Estreñimiento' },
  icon: 'hourglass',
  gradingSource: 'After CTCAE v5.0: Constipation, with days in place of interventions',
  questions: [
    createRedFlagQuestion([
      ABDOMINAL_PAIN_SIGN,
      {
        id: 'obstruction',
        label: { en: 'Vomiting, or unable to pass wind', es: 'Vómitos, o no puedo expulsar gases' },
        grade: 3,
        redFlag: 'other',
      },
      BLEEDING_SIGN,
      NERVE_COMPRESSION_SIGN,
      FEVER_SIGN,
    ]),
    {
      id: 'last_stool',
      text: {
        en: 'When did you last have a bowel movement?',
        es: '¿Cuándo hiciste de vientre por última vez?',
      },
      options: [
        { id: 'under_2_days', label: { en: 'Less than 2 days ago', es: 'Hace menos de 2 días' } },
        {
          id: 'two_days',
          label: { en: '2 days ago', es: 'Hace 2 días' },
          grade: 2,
          action: 'contact24h',
        },
        {
          id: 'from_3_days',
          label: { en: '3 or more days ago', es: 'Hace 3 días o más' },
          grade: 3,
          action: 'urgent',
          nextQuestionId: null,
        },
      ],
    },
    {
      id: 'laxatives',
      text: { en: 'Are you using laxatives?', es: '¿Estás usando laxantes?' },
      options: [
        {
          id: 'occasional',
          label: { en: 'Never, or only now and then', es: 'Nunca, o solo de vez en cuando' },
        },
        {
          id: 'regular',
          label: { en: 'Most days, and they work', es: 'Casi a diario, y me hacen efecto' },
          grade: 2,
        },
        {
          id: 'ineffective',
          label: { en: 'Laxatives are not working', es: 'Los laxantes no me hacen efecto' },
          grade: 2,
          action: 'contact24h',
        },
      ],
    },
  ],
  advice: {
    selfcare: {
      en: 'Fluids, fibre and movement usually help. Report it again if 2 days pass without a bowel movement.',
      es: 'Los líquidos, la fibra y el movimiento suelen ayudar. Vuelve a registrarlo si pasas 2 días sin hacer de vientre.',
    },
    contact24h: {
      en: 'Your team can choose a laxative that suits your treatment. Call at once if you vomit or have severe belly pain.',
      es: 'Tu equipo puede elegir un laxante adecuado para tu tratamiento. Llama enseguida si vomitas o te duele mucho la tripa.',
    },
    urgent: {
      en: 'This constipation needs to be assessed now. Take no more laxatives before you call.',
      es: 'Este estreñimiento debe valorarse ahora. No tomes más laxantes antes de llamar.',
    },
  },
  selfCareSteps: [
    {
      en: 'Drink about 8 glasses a day, unless you were told to limit fluids.',
      es: 'Bebe unos 8 vasos al día, salvo que te hayan limitado los líquidos.',
    },
    {
      en: 'Eat fruit, vegetables and whole grains, unless you are on a low-fibre diet.',
      es: 'Come fruta, verdura y cereales integrales, salvo que sigas una dieta baja en fibra.',
    },
    { en: 'Walk a little every day.', es: 'Camina un poco cada día.' },
    {
      en: 'Take any laxative that your team prescribed. Ask before using a suppository or an enema.',
      es: 'Toma el laxante que te haya pautado tu equipo. Consulta antes de usar supositorios o enemas.',
    },
  ],
});
