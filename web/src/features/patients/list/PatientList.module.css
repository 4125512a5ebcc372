.tiles {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: var(--mantine-spacing-md);
}

.tile {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  min-height: 5.25rem;
  padding: 8px 12px 8px 20px;
  border-radius: var(--mantine-radius-lg);
  background: var(--senda-surface);
}

.tile:hover {
  box-shadow: inset 0 0 0 2px var(--senda-border);
}

.tile[aria-pressed='true'] {
  box-shadow: inset 0 0 0 2px var(--senda-primary);
}

.list th {
  vertical-align: bottom;
  white-space: nowrap;
}

/* A long name wraps before an alert's title does. */
.list th:first-child {
  width: 19.5%;
}

/* Treatment and Waiting: wide enough for their second line in Spanish. */
.list th:nth-child(2) {
  min-width: 9.25rem;
}

.list th:nth-child(4) {
  min-width: 5.75rem;
}

.unbroken {
  white-space: nowrap;
}

.select {
  border-color: transparent;
  color: var(--senda-textMuted);
  field-sizing: content;
}

.select[data-active='true'] {
  background: var(--senda-primaryTint);
  color: var(--senda-primary);
  font-weight: 600;
}

/* On a 1280 monitor Adherence gives up width to the alerts. */
@media (max-width: 88em) {
  .list th:nth-child(5) {
    width: 6rem;
    white-space: normal;
  }

  .list :global(.mantine-Progress-root) {
    max-width: 2.25rem;
  }
}

@media (max-width: 56em) {
  .tiles {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: var(--mantine-spacing-sm);
  }
}

/* On a tablet the table keeps every column, and drops only what repeats a text. */
@media (max-width: 78em) {
  .list :global(:is(.mantine-Avatar-root, .mantine-Progress-root)) {
    display: none;
  }

  .list :is(th, td) {
    padding-inline: 5px;
  }

  .list th:is(:nth-child(2), :nth-child(4), :nth-child(5)) {
    width: 5.25rem;
    min-width: 5.25rem;
  }

  .unbroken {
    white-space: normal;
  }

  .list th:first-child {
    width: 19%;
    min-width: 8rem;
  }
}
