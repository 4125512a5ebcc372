import { Group, Text, VisuallyHidden } from '@mantine/core';
import type { PatientOverview, RecordPeriod } from '@senda/domain';
import { Fragment, type CSSProperties, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { useDrugName } from '../../drugs/useDrugCatalog';
import { DoseCellMark, DoseMark, SymptomMark } from './marks';
import classes from './overview.module.css';

function GroupRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <div role="row">
      <div role="rowheader" className={classes.groupTitle}>
        {children}
      </div>
    </div>
  );
}

interface CellRowProps<Cell> {
  label: string;
  cells: Cell[];
  renderCell: (cell: Cell) => ReactNode;
}

function CellRow<Cell>({ label, cells, renderCell }: CellRowProps<Cell>): ReactNode {
  return (
    <div role="row" className={classes.row}>
      <div role="rowheader">{label}</div>
      {cells.map((cell, columnIndex) => (
        <div key={columnIndex} role="cell">
          {renderCell(cell)}
        </div>
      ))}
    </div>
  );
}

function DateRow({ columns }: { columns: RecordPeriod[] }): ReactNode {
  const { t } = useTranslation('patientRecord');
  const { locale, formatDate } = useFormat();
  const monthFormat = new Intl.DateTimeFormat(locale, { month: 'short', timeZone: 'UTC' });

  return (
    <div role="row" className={classes.row}>
      <div role="columnheader">
        <VisuallyHidden>{t('overview.date')}</VisuallyHidden>
      </div>
      {columns.map(({ fromDate }, index) => (
        <div
          key={fromDate}
          role="columnheader"
          aria-label={formatDate(fromDate)}
          aria-current={index === columns.length - 1 ? 'date' : undefined}
          className={classes.date}
        >
          {columns[index - 1]?.fromDate.slice(0, 7) !== fromDate.slice(0, 7) && (
            <span>{monthFormat.format(new Date(fromDate))}</span>
          )}
          {Number(fromDate.slice(8))}
        </div>
      ))}
    </div>
  );
}

function DoseLegend({ medications }: Pick<PatientOverview, 'medications'>): ReactNode {
  const { t } = useTranslation('patientRecord');
  const cells = medications.flatMap(({ rows }) => rows.flatMap(row => row.cells));

  return (
    <Group gap="4px 14px" mt="xs" justify="flex-end" aria-hidden className={classes.legend}>
      {[...new Set(cells.map(cell => cell.status))].map(status => (
        <Group key={status} gap={6}>
          <DoseMark status={status} />
          <Text size="xs" c="dimmed">
            {t(`overview.doseStatus.${status}`)}
          </Text>
        </Group>
      ))}
    </Group>
  );
}

interface OverviewGridProps {
  overview: PatientOverview;
  /** The width before the first column, in pixels. */
  axisWidth: number;
  /** Puts each row's label above its cells, which are then too small to be links. */
  isNarrow: boolean;
}

export function OverviewGrid({
  overview: { columns, medications, symptoms },
  axisWidth,
  isNarrow,
}: OverviewGridProps): ReactNode {
  const { t } = useTranslation('patientRecord');
  const { localize } = useFormat();
  const getDrugName = useDrugName();
  const style = {
    '--axis-width': `${axisWidth}px`,
    '--column-count': columns.length,
  } as CSSProperties;

  if (medications.length === 0 && symptoms.length === 0) {
    return null;
  }
  return (
    <>
      <div
        role="table"
        aria-label={t('overview.gridLabel')}
        data-narrow={isNarrow}
        className={classes.table}
        style={style}
      >
        <DateRow columns={columns} />
        {medications.map(({ id, drugId, name, origin, isAsNeeded, rows }) => (
          <Fragment key={id}>
            <GroupRow>
              {getDrugName({ drugId, name })}
              {origin === 'patient' && <Text span c="dimmed">{` · ${t('overview.ownDrug')}`}</Text>}
            </GroupRow>
            {rows.map(({ time, cells }, rowIndex) => (
              <CellRow
                key={rowIndex}
                label={time ?? t(isAsNeeded ? 'overview.asNeeded' : 'overview.doses')}
                cells={cells}
                renderCell={cell => <DoseCellMark cell={cell} isAsNeeded={isAsNeeded} />}
              />
            ))}
          </Fragment>
        ))}
        {symptoms.length > 0 && <GroupRow>{t('overview.symptomGrade')}</GroupRow>}
        {symptoms.map(({ category, title, cells }) => (
          <CellRow
            key={category}
            label={localize(title)}
            cells={cells}
            renderCell={cell => <SymptomMark cell={cell} isLink={!isNarrow} />}
          />
        ))}
      </div>
      <DoseLegend medications={medications} />
    </>
  );
}
