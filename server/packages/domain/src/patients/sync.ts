import { z } from 'zod';
import { languageSchema } from '../common';
import { defineRecord } from '../sync/definitions';
import { patientSchema } from './schemas';

export const patientRecordDefinitions = {
  patient: defineRecord({ schema: patientSchema, getSortKey: patient => patient.id }),
};

export const patientOperationPayloads = {
  'patient.setLanguage': z.object({ language: languageSchema }),
};
