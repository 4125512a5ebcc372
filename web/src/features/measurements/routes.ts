import type { AreaRoutes } from '../../shared/routing';

export const measurementRoutes: AreaRoutes = {
  patientRecordTabs: [
    {
      path: 'measurements',
      lazy: { Component: async () => (await import('./MeasurementsTab')).MeasurementsTab },
    },
  ],
  protocolTabs: [
    {
      path: 'measurements',
      lazy: {
        Component: async () => (await import('./MeasurementProtocolPage')).MeasurementProtocolPage,
      },
    },
  ],
};
