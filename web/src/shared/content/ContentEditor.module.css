.toolbar {
  position: sticky;
  top: 8px;
  z-index: 10;
  padding: 10px 12px 10px 20px;
  box-shadow: 0 0 0 8px var(--senda-background);
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  align-items: start;
}

@media (min-width: 75em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 21rem;
  }

  .sidePanel {
    position: sticky;
    top: 84px;
    max-height: calc(100dvh - 100px);
    overflow-y: auto;
    border-radius: var(--mantine-radius-lg);
    scrollbar-width: thin;
  }

  .sidePanel > * {
    flex: none;
  }
}
