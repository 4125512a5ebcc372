.layout {
  display: grid;
  grid-template-columns: 15rem minmax(0, 56rem);
  gap: var(--mantine-spacing-md);
  align-items: start;
}

.items {
  display: grid;
  gap: 4px;
}

.item {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 14px 8px 8px;
  border-radius: 1.625rem;
  color: var(--senda-textMuted);
  font-weight: 500;
  line-height: 1.25;
  text-decoration: none;
}

a.item:hover {
  color: var(--senda-text);
}

.item[aria-current='page'] {
  background: var(--senda-surface);
  color: var(--senda-text);
  font-weight: 600;
}

@media (max-width: 72em) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }

  .items {
    display: flex;
    flex-wrap: wrap;
  }
}
