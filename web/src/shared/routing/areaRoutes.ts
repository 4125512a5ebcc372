import type { RouteObject } from 'react-router';

/**
 * The lazy routes that one feature area adds. Paths are relative to the parent named here.
 * `lazy` must be a function: with the object form, a failed import renders a blank page.
 */
export interface AreaRoutes {
  /** Under `/`, for professionals. */
  pages?: RouteObject[];
  /** Under `/patients/:patientId`, for the care team and the patient. */
  patientRecordTabs?: RouteObject[];
  /** Under `/protocols`, for professionals. */
  protocolTabs?: RouteObject[];
  /** Under `/centre`, for administrators. */
  centreTabs?: RouteObject[];
}
