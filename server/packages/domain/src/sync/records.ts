import type { z } from 'zod';
import { alertRecordDefinitions } from '../alerts/sync';
import { attachmentRecordDefinitions } from '../attachments/sync';
import { measurementRecordDefinitions } from '../measurements/sync';
import { messageRecordDefinitions } from '../messages/sync';
import { patientRecordDefinitions } from '../patients/sync';
import { questionnaireRecordDefinitions } from '../questionnaires/sync';
import { scheduleRecordDefinitions } from '../schedule/sync';
import { symptomRecordDefinitions } from '../symptoms/sync';
import type { RecordDefinition } from './definitions';

const definitions = {
  ...patientRecordDefinitions,
  ...alertRecordDefinitions,
  ...scheduleRecordDefinitions,
  ...measurementRecordDefinitions,
  ...questionnaireRecordDefinitions,
  ...symptomRecordDefinitions,
  ...messageRecordDefinitions,
  ...attachmentRecordDefinitions,
};

export type RecordType = keyof typeof definitions;
type RecordByType = { [Type in RecordType]: z.infer<(typeof definitions)[Type]['schema']> };
export type RecordOf<Type extends RecordType> = RecordByType[Type];

/** Records grouped by type, as `GET /sync` returns them. */
export type RecordsByType = { [Type in RecordType]?: RecordOf<Type>[] };

export const recordDefinitions: { [Type in RecordType]: RecordDefinition<RecordOf<Type>> } =
  definitions;
export const RECORD_TYPES = Object.keys(definitions) as RecordType[];
