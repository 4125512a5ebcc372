.track {
  display: flex;
  align-items: center;
  gap: min(3px, 0.5%);
  height: 18px;
  margin-top: 4px;
}

.day {
  flex: 1;
  height: 10px;
  border-radius: 5px;
  background: var(--senda-border);
}

.day[data-state='past'] {
  background: var(--senda-chart-blue);
}

.day[data-state='future'] {
  background: color-mix(in srgb, var(--senda-chart-blue) 35%, var(--senda-surface));
}

.day[data-state='today'] {
  height: 18px;
  background: var(--senda-accent);
}
