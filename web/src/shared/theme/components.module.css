.button {
  --button-height-xs: 2rem;
  --button-height-sm: 2.5rem;
  --button-height-md: 3rem;
  --button-padding-x-sm: 1.25rem;

  font-weight: 600;
}

.primaryButton {
  composes: button;
  border: 0;
}

.primaryButton:is(:not(:disabled, [data-disabled]), [data-loading]) {
  background-image: var(--senda-gradient-button);
}

.primaryButton:hover:not(:disabled) {
  filter: brightness(0.92);
}

.badge {
  height: auto;
  min-height: 1.625rem;
  padding-block: 3px;
  border-radius: 0.8125rem;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 1.3;
  letter-spacing: 0;
  text-transform: none;
  cursor: inherit;
}

/* A clinical label wraps rather than losing its end to an ellipsis. */
.badgeLabel {
  overflow: visible;
  text-align: start;
  white-space: normal;
}

.chip {
  --chip-padding: 0.875rem;
  --chip-checked-padding: 0.5rem;

  height: 2.25rem;
  font-weight: 500;
}

.choice:not(:checked, [data-error], [data-indeterminate]) {
  border-color: var(--senda-outline);
}

input:not(:checked, :disabled) + .switchTrack {
  background: var(--senda-outline);
}

.initials {
  font-size: calc(var(--avatar-size) * 0.35);
  font-weight: 600;
}

.inputWrapper {
  --input-height-sm: 2.5rem;
  --input-height-md: 3rem;
}

.inputWrapper:not([data-variant='unstyled']) {
  --input-bg: var(--senda-surfaceMuted);
  --input-bd-focus: var(--senda-primary);
}

.inputWrapper:not([data-variant='unstyled'], [data-error]) {
  --input-bd: color-mix(in srgb, var(--senda-border) 70%, var(--senda-outline));
}

.input {
  text-overflow: ellipsis;
}

.input:not([data-variant='unstyled']):is(:focus, :focus-within) {
  box-shadow: 0 0 0 1px var(--input-bd);
}

/* Mantine turns an invalid field's placeholder red, which makes it look like a value. */
.input::placeholder {
  color: var(--mantine-color-placeholder);
}

.input:disabled {
  opacity: 1;
}

.inputLabel {
  margin-bottom: 4px;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.inputNote {
  font-size: var(--mantine-font-size-xs);
  line-height: 1.35;
}

.menuItem {
  min-height: 2.5rem;
  border-radius: var(--mantine-radius-md);
}

.modalHeader {
  padding-bottom: var(--mantine-spacing-md);
}

.modalTitle {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.3;
}

.overlay {
  background: var(--senda-scrim);
}

.progress {
  --mantine-color-primary-filled: var(--senda-chart-blue);
  --mantine-color-success-filled: var(--senda-chart-green);
  --mantine-color-warning-filled: var(--senda-chart-orange);
  --mantine-color-danger-filled: var(--senda-chart-red);
  --mantine-color-accent-filled: var(--senda-chart-violet);
}

.segments {
  max-width: 100%;
  overflow-x: auto;
  background: var(--senda-control);
  scrollbar-width: thin;
}

.segmentLabel {
  padding: 6px 14px;
  font-weight: 500;
  line-height: 1.25rem;
}

.segmentLabel[data-active] {
  font-weight: 600;
}

.segmentIndicator,
.segmentLabel[data-active]::before {
  background: var(--sc-color, var(--senda-surfaceRaised));
  box-shadow: none;
}

.tableHeading {
  color: var(--senda-textMuted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
}

.toast {
  border: 1px solid color-mix(in srgb, var(--notification-color) 40%, transparent);
}

.toastText {
  color: var(--senda-text);
  font-weight: 500;
}
