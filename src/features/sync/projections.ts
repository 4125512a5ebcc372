import { measurementProjections } from '../measurements/projections';
import { messageProjections } from '../messages/projections';
import { questionnaireProjections } from '../questionnaires/projections';
import { scheduleProjections } from '../schedule/projections';
import { symptomProjections } from '../symptoms/projections';
import type { Projections } from './projection';

export const projections: Projections = {
  'patient.setLanguage': ({ payload }, { patient }) => ({ patient: [{ ...patient, ...payload }] }),
  ...scheduleProjections,
  ...measurementProjections,
  ...questionnaireProjections,
  ...symptomProjections,
  ...messageProjections,
};
