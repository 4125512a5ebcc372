.list {
  display: flex;
  width: fit-content;
  max-width: 100%;
  padding: 4px;
  overflow-x: auto;
  border-radius: var(--mantine-radius-xl);
  background: var(--senda-control);
  scrollbar-width: thin;
}

.tab {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 2rem;
  padding: 0 14px;
  border-radius: var(--mantine-radius-xl);
  color: var(--senda-textMuted);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}

.tab:hover {
  color: var(--senda-text);
}

.tab[aria-current='page'] {
  background: var(--senda-controlSelected);
  color: var(--senda-text);
  font-weight: 600;
}
