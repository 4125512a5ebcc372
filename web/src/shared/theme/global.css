body {
  background: var(--senda-background);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: break-word;
  text-wrap-style: pretty;
}

/* Earlier lines must not reflow during typing. */
textarea {
  text-wrap-style: stable;
}

h1 {
  letter-spacing: -0.02em;
}

:where(a, [tabindex='0']):focus-visible,
.mantine-focus-auto:focus-visible {
  outline: 2px solid var(--senda-primary);
  outline-offset: 2px;
}

a[href^='tel:'] {
  white-space: nowrap;
}

.lucide {
  flex: none;
}
