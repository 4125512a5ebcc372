import { Table, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './DataTable.module.css';

interface DataTableProps {
  label: string;
  columns: string[];
  /** Adds a last column whose heading only screen readers get. */
  hasActions?: boolean;
  /** Below this width the table scrolls sideways. */
  minWidth?: number;
  /** On a phone, shows each row as labelled values and does not scroll. For up to 5 columns. */
  isStackedOnPhone?: boolean;
  /** The `Table.Tr` rows. */
  children: ReactNode;
}

export function DataTable({
  label,
  columns,
  hasActions = false,
  minWidth = 640,
  isStackedOnPhone = false,
  children,
}: DataTableProps): ReactNode {
  const { t } = useTranslation();
  const columnLabels = Object.fromEntries(
    columns.map((column, index) => [`--column-label-${index + 1}`, JSON.stringify(column)]),
  );

  return (
    // Focusable, so that the keyboard can scroll it.
    <div className={classes.scrollArea} role="group" aria-label={label} tabIndex={0}>
      <Table
        aria-label={label}
        className={isStackedOnPhone ? classes.stackedTable : classes.table}
        style={{ ...columnLabels, '--min-width': `${minWidth}px` }}
      >
        <Table.Thead>
          <Table.Tr>
            {columns.map(column => (
              <Table.Th key={column}>{column}</Table.Th>
            ))}
            {hasActions && (
              <Table.Th w={0}>
                <VisuallyHidden>{t('actions.column')}</VisuallyHidden>
              </Table.Th>
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>{children}</Table.Tbody>
      </Table>
    </div>
  );
}
