import type { AreaRoutes } from '../../shared/routing';

export const measurementRoutes: AreaRoutes = {
  patientRecordTabs: [
    {
      path: 'measurements',
      lazy: async () => ({ Component: (await import('./MeasurementsTab')).MeasurementsTab }),
    },
  ],
  protocolTabs: [
    {
      path: 'measurements',
      lazy: async () => ({
        Component: (await import('./MeasurementProtocolPage')).MeasurementProtocolPage,
      }),
    },
  ],
};
