.screen {
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-lg);
  background: var(--senda-background);
}

.option {
  padding: 10px 14px;
  border: 2px solid transparent;
  border-radius: 18px;
  background: var(--senda-surface);
}

.option:hover {
  border-color: var(--senda-primary);
  background: var(--senda-primaryTint);
}
