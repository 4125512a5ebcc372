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

/* A long name wraps before an alert's title does. */
@media (width > 78em) {
  .list th:first-child {
    width: 19.5%;
  }
}

/* On a 1280 monitor Adherence gives up width to the alerts. */
@media (78em < width <= 88em) {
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
