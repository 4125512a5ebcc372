/* Dialogs and option lists are portals outside the hidden page, and may show patient data. */
body:has(.lockScreen) > [data-portal] {
  display: none;
}
