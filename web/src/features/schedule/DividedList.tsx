import type { ReactNode } from 'react';
import classes from './DividedList.module.css';

/** A list of `li` elements with a rule between them. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return <ul className={classes.list}>{children}</ul>;
}
