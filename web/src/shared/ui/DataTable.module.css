.scrollArea {
  position: relative;
  overflow-x: auto;
}

.linkRow {
  cursor: pointer;
}

.linkRow:hover {
  background: var(--senda-background);
}
