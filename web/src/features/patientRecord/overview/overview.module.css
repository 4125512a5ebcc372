.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr) clamp(19rem, 31%, 26rem);
  gap: var(--mantine-spacing-md);
}

/* The marker of a reading taken this evening extends past the end of the axis. */
.layout :global(.recharts-surface) {
  overflow: visible;
}

/* The columns have no gap, so that each spans exactly its share of the charts' time axis. */
.row {
  display: grid;
  grid-template-columns: var(--axis-width) repeat(var(--column-count), minmax(0, 1fr));
  align-items: center;
  color: var(--senda-textMuted);
  font-size: var(--mantine-font-size-xs);
}

.row > [role='rowheader'] {
  padding-right: 6px;
  line-height: 1.2;
  overflow-wrap: anywhere;
}

.date {
  display: flex;
  flex-direction: column;
  align-items: center;
  align-self: end;
  line-height: 1.3;
}

.date[aria-current] {
  color: var(--senda-primary);
  font-weight: 700;
}

.groupTitle {
  margin-block: 12px 4px;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  overflow-wrap: anywhere;
}

.mark {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 28px;
  margin: 4px 2px;
  border-radius: 9px;
  font-weight: 700;
  text-decoration: none;
}

a.mark:hover {
  box-shadow: inset 0 0 0 2px currentColor;
}

.legend .mark {
  width: 22px;
  height: 20px;
  margin: 0;
  border-radius: 6px;
  font-size: var(--mantine-font-size-xs);
}

@media (max-width: 70em) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }
}

.table[data-narrow='true'] {
  .row > [role='rowheader'] {
    grid-column: 1 / -1;
    margin-top: 2px;
  }

  .row > [role='rowheader'] + * {
    grid-column-start: 2;
  }

  .date,
  .mark {
    font-size: 11px;
  }

  .mark {
    margin-inline: 1px;
    border-radius: 6px;
  }
}
