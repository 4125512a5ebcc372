import { Group, Table } from '@mantine/core';
import type { ReactNode } from 'react';
import { LinkRow } from '../../../shared/ui';
import {
  Adherence,
  LastSync,
  OpenAlerts,
  PatientName,
  UnreadMessages,
  WaitingTime,
  type PatientProps,
} from './patientCells';
import classes from './PatientList.module.css';
import { TreatmentCell } from './TreatmentCell';

export function PatientRow({ patient }: PatientProps): ReactNode {
  return (
    <LinkRow to={`/patients/${patient.id}`}>
      <Table.Td>
        <PatientName patient={patient} />
      </Table.Td>
      <Table.Td miw={148}>
        <TreatmentCell patient={patient} />
      </Table.Td>
      <Table.Td>
        <OpenAlerts patient={patient} />
      </Table.Td>
      <Table.Td miw={92}>
        <WaitingTime patient={patient} />
      </Table.Td>
      <Table.Td>
        <Adherence patient={patient} />
      </Table.Td>
      <Table.Td>
        <UnreadMessages patient={patient} />
      </Table.Td>
      <Table.Td className={classes.unbroken}>
        <LastSync patient={patient} />
      </Table.Td>
    </LinkRow>
  );
}

/** The same values in four columns. */
export function CompactPatientRow({ patient }: PatientProps): ReactNode {
  return (
    <LinkRow to={`/patients/${patient.id}`}>
      <Table.Td w="29%">
        <PatientName patient={patient}>
          <UnreadMessages patient={patient} />
        </PatientName>
      </Table.Td>
      <Table.Td w="21%">
        <TreatmentCell patient={patient} />
      </Table.Td>
      <Table.Td>
        <OpenAlerts patient={patient} />
        <Group gap="0 8px" align="baseline" mt={2} ml={4}>
          <WaitingTime patient={patient} />
        </Group>
      </Table.Td>
      <Table.Td w="20%" fz="xs">
        <Adherence patient={patient} />
        <LastSync patient={patient} hasLabel />
      </Table.Td>
    </LinkRow>
  );
}
