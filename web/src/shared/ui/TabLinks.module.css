.list {
  display: flex;
  flex-wrap: wrap;
  width: fit-content;
  max-width: 100%;
  padding: 4px;
  border-radius: 1.25rem;
  background: var(--senda-control);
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
  background: var(--senda-surfaceRaised);
  color: var(--senda-text);
  font-weight: 600;
}

@media (max-width: 56em) {
  .tab {
    flex-grow: 1;
    justify-content: center;
    min-height: 2.5rem;
    padding: 0 10px;
  }
}

@media (max-width: 40em) {
  .tab {
    flex-basis: 33%;
    padding: 0;
  }
}
