import {
  createMeasurementAlert,
  type AlertRequest,
  type Measurement,
  type MeasurementProtocol,
} from '@senda/domain';

/** `references` holds the weights that a change of weight is measured against. */
export function listMeasurementAlerts(
  measurements: Measurement[],
  protocol: MeasurementProtocol,
  references: Measurement[] = [],
): AlertRequest[] {
  return measurements.flatMap(
    measurement => createMeasurementAlert(measurement, protocol, references) ?? [],
  );
}
