.layout {
  display: grid;
  grid-template-columns: 14.5rem minmax(0, 1fr);
  min-height: 100dvh;
}

.content {
  width: 100%;
  max-width: 105rem;
  margin-inline: auto;
  padding: 24px 28px;
  outline: none;
}

.content[aria-busy='true'] {
  opacity: 0.6;
  cursor: progress;
  transition: opacity 150ms 300ms;
}

.skipLink {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: var(--mantine-z-index-max);
  padding: 10px 16px;
  border-radius: var(--mantine-radius-xl);
  background: var(--senda-primaryFill);
  color: var(--senda-onFill);
  font-weight: 600;
}

.skipLink:not(:focus) {
  clip-path: inset(50%);
}

@media (max-width: 62em) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
    grid-template-rows: auto 1fr;
  }

  .content {
    padding: var(--mantine-spacing-md);
  }
}
