.fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: var(--mantine-spacing-xs);
}

.languageTag {
  bottom: auto;
  height: 2.375rem;
}
