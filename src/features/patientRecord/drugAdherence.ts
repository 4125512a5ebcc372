import {
  createAdherence,
  type Adherence,
  type DoseCell,
  type DrugReference,
  type PatientOverview,
} from '@senda/domain';

export interface DrugAdherence {
  id: string;
  name: string;
  isAsNeeded: boolean;
  adherence: Adherence;
  intakeCount: number;
}

function sumCells(cells: DoseCell[], getCount: (cell: DoseCell) => number): number {
  return cells.reduce((total, cell) => total + getCount(cell), 0);
}

/** Totals each medication's cells over the overview's whole period. */
export function listDrugAdherence(
  overview: PatientOverview,
  getDrugName: (medication: DrugReference) => string,
): DrugAdherence[] {
  return overview.medications.map(({ id, drugId, name, isAsNeeded, rows }) => {
    const cells = rows.flatMap(row => row.cells);
    return {
      id,
      name: getDrugName({ drugId, name }),
      isAsNeeded,
      adherence: createAdherence(
        sumCells(cells, cell => cell.adherence.takenCount),
        sumCells(cells, cell => cell.adherence.dueCount),
      ),
      intakeCount: sumCells(cells, cell => cell.intakeCount),
    };
  });
}
