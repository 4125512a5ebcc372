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
  /** The `Table.Tr` rows. */
  children: ReactNode;
}

export function DataTable({
  label,
  columns,
  hasActions = false,
  minWidth = 640,
  children,
}: DataTableProps): ReactNode {
  const { t } = useTranslation();

  return (
    // Focusable, so that the keyboard can scroll it.
    <div className={classes.scrollArea} role="group" aria-label={label} tabIndex={0}>
      <Table miw={minWidth} aria-label={label}>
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
