.panel {
  padding: 28px 16px 22px;
  border-radius: var(--mantine-radius-lg);
  background: var(--senda-gradient-hero);
  color: var(--senda-onFill);
}

.code {
  font-size: 2.5rem;
  font-weight: 700;
  line-height: 1;
  letter-spacing: 0.08em;
  user-select: all;
}
