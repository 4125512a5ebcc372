export type { AreaRoutes } from './areaRoutes';
export { useUrlState } from './useUrlState';
