.calendar {
  width: 100%;
  table-layout: fixed;
  border-spacing: 3px;
  font-size: var(--mantine-font-size-xs);
  text-align: center;
  color: var(--senda-textMuted);
}

.calendar th {
  font-weight: 500;
}

.day {
  position: relative;
  height: 38px;
  padding: 0;
  border-radius: var(--mantine-radius-md);
  white-space: nowrap;
}

.day[data-has-doses='true'] {
  background: var(--senda-primaryTint);
  color: var(--senda-primary);
  font-weight: 600;
}

.day[data-today='true'] {
  box-shadow: inset 0 0 0 1.5px var(--senda-primary);
}

.doses {
  display: flex;
  justify-content: center;
  gap: 2px;
  height: 5px;
}

.doses > span {
  width: 5px;
  border-radius: 50%;
  background: currentColor;
}
