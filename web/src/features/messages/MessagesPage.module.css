/* The panes fill the rest of the window and scroll separately. */
.panes {
  display: grid;
  flex: 1 1 0;
  grid-template: minmax(0, 1fr) / 21rem minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  min-height: 28rem;
  contain: size;
}

.panes > .listPane,
.panes > .threadPane {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.threadLinks {
  flex: 1;
  min-height: 0;
  overflow-y: auto;
}

.threadLink {
  display: flex;
  gap: 12px;
  padding: 10px 12px;
  border-radius: 18px;
  outline-offset: -2px;
  color: inherit;
  text-decoration: none;
}

.threadLink:hover {
  background: var(--senda-surfaceMuted);
}

.threadLink[aria-current='page'] {
  background: var(--senda-primaryTint);
}

@media (max-width: 61.99em) {
  .panes {
    grid-template-columns: minmax(0, 1fr);
  }

  .panes[data-has-selection='true'] > .listPane,
  .panes[data-has-selection='false'] > .threadPane {
    display: none;
  }
}
