import type { ReactNode } from 'react';
import { NavLink, type To } from 'react-router';
import classes from './TabLinks.module.css';

export interface TabLink {
  to: To;
  label: string;
  /** Set on an index route's tab, which would otherwise match its siblings' URLs too. */
  end?: boolean;
  badge?: ReactNode;
}

interface TabLinksProps {
  label: string;
  tabs: TabLink[];
}

/** Tabs that are links, so that each view has a URL. */
export function TabLinks({ label, tabs }: TabLinksProps): ReactNode {
  return (
    <nav aria-label={label} className={classes.list}>
      {tabs.map(tab => (
        <NavLink key={tab.label} to={tab.to} end={tab.end} className={classes.tab}>
          {tab.label}
          {tab.badge}
        </NavLink>
      ))}
    </nav>
  );
}
