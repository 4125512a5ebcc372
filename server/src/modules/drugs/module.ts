import { STARTER_DRUGS } from '../../../data/drugs';
import type { ServerModule } from '../serverModule';
import { searchDrugsRoute } from './routes';

export const drugsModule: ServerModule = {
  routes: [searchDrugsRoute],
  starterContent: STARTER_DRUGS,
};
