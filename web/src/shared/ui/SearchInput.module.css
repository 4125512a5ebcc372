.root {
  width: 20rem;
  max-width: 100%;
}

.input:not(:focus) {
  border-color: var(--senda-border);
}

.input {
  background: var(--senda-surface);
}
