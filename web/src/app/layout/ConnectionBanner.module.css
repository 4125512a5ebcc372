.banner {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-max);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  background: var(--senda-dangerFill);
  color: var(--senda-onFill);
}

/* Only a professional can miss an alert, and red tells a patient that they are in danger. */
.patientBanner {
  composes: banner;
  background: var(--senda-warningTint);
  color: var(--senda-warning);
}
