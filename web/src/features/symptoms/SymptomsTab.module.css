.layout {
  display: grid;
  grid-template-columns: 19rem minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  align-items: start;
}

.reportLink {
  display: flex;
  gap: var(--mantine-spacing-sm);
  padding: 10px;
  border: 2px solid transparent;
  border-radius: 18px;
  color: inherit;
  text-decoration: none;
}

.reportLink:hover {
  background: var(--senda-background);
}

.reportLink[aria-current='true'] {
  border-color: var(--senda-primary);
}

/* A narrow window shows the list or the chosen report, not both. */
@media (width < 75em) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }

  .layout[data-has-selection='true'] > .list,
  .layout[data-has-selection='false'] > .report {
    display: none;
  }

  .reportLink[aria-current='true'] {
    border-color: transparent;
  }
}
