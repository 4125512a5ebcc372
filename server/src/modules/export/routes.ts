import { languageSchema, recordPeriodSchema } from '@senda/domain';
import { z } from 'zod';
import { defineRoute } from '../../http/route';
import {
  authorizePatientRequest,
  optionalPatientIdSchema,
} from '../patientRecord/requestedPatient';
import { loadDrugCatalog } from '../drugs/drugCatalog';
import { loadExportData } from './exportData';
import { createFhirBundle, serializeBundle } from './fhir/bundle';
import { localizeDrugNames } from './localizeDrugNames';
import { renderSummary } from './summary/renderSummary';

const FHIR_JSON_TYPE = 'application/fhir+json';

const exportQueryFields = {
  patientId: optionalPatientIdSchema,
  /** The reader's language. Default: the patient's. */
  language: languageSchema.optional(),
};

export const exportRoutes = [
  defineRoute({
    method: 'get',
    path: '/export/summary',
    operationId: 'exportSummary',
    summary: 'Render the summary of a period as an A4 document, for the client to print',
    access: 'member',
    query: recordPeriodSchema.safeExtend(exportQueryFields),
    response: z.object({ fileName: z.string(), html: z.string() }).meta({ id: 'SummaryDocument' }),
    async handle({ services, actor, query }) {
      const patientId = await authorizePatientRequest(services, actor, {
        action: 'exportSummary',
        isWrite: false,
        patientId: query.patientId,
      });
      const period = { fromDate: query.fromDate, toDate: query.toDate };
      const data = await loadExportData(services, patientId, { language: query.language, period });
      const catalog = await loadDrugCatalog(services.prisma, actor);
      return renderSummary(localizeDrugNames(data, catalog), period);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/export/fhir',
    operationId: 'exportFhirBundle',
    summary: 'Export all the data of a patient as a FHIR R4 collection Bundle',
    access: 'member',
    query: z.object(exportQueryFields),
    response: z.object({ resourceType: z.literal('Bundle') }).meta({ id: 'FhirBundle' }),
    rawResponseType: FHIR_JSON_TYPE,
    async handle({ services, actor, query, response }) {
      const patientId = await authorizePatientRequest(services, actor, {
        action: 'exportFhirBundle',
        isWrite: false,
        patientId: query.patientId,
      });
      const bundle = await createFhirBundle(services, patientId, query.language);
      response.type(FHIR_JSON_TYPE).send(serializeBundle(bundle));
      return bundle;
    },
  }),
];
