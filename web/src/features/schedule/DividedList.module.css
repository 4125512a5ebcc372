.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.list > li + li {
  margin-top: var(--mantine-spacing-md);
  padding-top: var(--mantine-spacing-md);
  border-top: 1px solid var(--senda-border);
}
