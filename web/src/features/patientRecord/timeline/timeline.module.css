.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-inline: -8px;
  padding: 7px 8px;
  border-radius: 16px;
  color: inherit;
  overflow-wrap: anywhere;
  text-decoration: none;
}

.row:hover {
  background: var(--senda-background);
}

.time {
  flex: none;
  font-variant-numeric: tabular-nums;
}

.day {
  display: grid;
  grid-template-columns: 8rem minmax(0, 1fr);
  padding-block: 10px;
  border-top: 1px solid var(--senda-border);
}

.day h3 {
  padding-top: 18px;
}

.day h3::first-letter {
  text-transform: uppercase;
}

@media (max-width: 40em) {
  .day {
    grid-template-columns: minmax(0, 1fr);
  }

  .day h3 {
    padding-block: 4px;
  }
}
