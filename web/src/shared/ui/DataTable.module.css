.scrollArea {
  position: relative;
  overflow-x: auto;
}

.linkRow {
  cursor: pointer;
}

.linkRow:hover {
  background: var(--senda-background);
}

.table,
.stackedTable {
  min-width: var(--min-width);
}

@media (max-width: 40em) {
  .stackedTable {
    min-width: 0;
  }

  .stackedTable :is(thead, td:empty) {
    display: none;
  }

  .stackedTable tr {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
    padding-block: var(--mantine-spacing-sm);
  }

  .stackedTable td {
    padding: 0;
  }

  .stackedTable td::before {
    display: block;
    color: var(--senda-textMuted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 400;
  }

  .stackedTable td:nth-child(1)::before {
    content: var(--column-label-1);
  }

  .stackedTable td:nth-child(2)::before {
    content: var(--column-label-2);
  }

  .stackedTable td:nth-child(3)::before {
    content: var(--column-label-3);
  }

  .stackedTable td:nth-child(4)::before {
    content: var(--column-label-4);
  }

  .stackedTable td:nth-child(5)::before {
    content: var(--column-label-5);
  }
}
