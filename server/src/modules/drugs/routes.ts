import { createTextSchema, drugSchema, MAX_DRUG_NAME_LENGTH, searchDrugs } from '@senda/domain';
import { z } from 'zod';
import { defineRoute } from '../../http/route';
import { loadDrugCatalog } from './drugCatalog';

export const searchDrugsRoute = defineRoute({
  method: 'get',
  path: '/drugs',
  operationId: 'searchDrugs',
  summary: "Search the centre's published drugs by ingredient, brand or Spanish name",
  access: 'member',
  query: z.object({
    q: createTextSchema(MAX_DRUG_NAME_LENGTH, 0).default(''),
    limit: z.coerce.number().int().min(1).max(100).default(20),
  }),
  response: z.object({ items: z.array(drugSchema) }),
  handle: async ({ services, actor, query: { q, limit } }) => {
    const catalog = await loadDrugCatalog(services.prisma, actor);
    return {
      items: q === '' ? catalog.searchableDrugs.slice(0, limit) : searchDrugs(catalog, q, limit),
    };
  },
});
