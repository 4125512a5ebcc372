import { Table } from '@mantine/core';
import type { MouseEvent, ReactNode } from 'react';
import { useNavigate } from 'react-router';
import classes from './DataTable.module.css';

interface LinkRowProps {
  to: string;
  children: ReactNode;
}

/** A row that opens `to` on a click. One of its cells must hold the same link, for the keyboard. */
export function LinkRow({ to, children }: LinkRowProps): ReactNode {
  const navigate = useNavigate();

  function handleClick({ target, currentTarget }: MouseEvent): void {
    // React also bubbles clicks from menus and dialogs that the row renders in a portal.
    const isOnRow =
      target instanceof Element && currentTarget.contains(target) && !target.closest('a, button');
    if (isOnRow && !getSelection()?.toString()) {
      void navigate(to);
    }
  }

  return (
    <Table.Tr className={classes.linkRow} onClick={handleClick}>
      {children}
    </Table.Tr>
  );
}
