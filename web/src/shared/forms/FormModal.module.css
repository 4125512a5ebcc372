/* Keeps a focused field clear of the sticky title and buttons. */
.content {
  scroll-padding-block: 6rem;
}

.actions {
  position: sticky;
  bottom: 0;
  z-index: 5;
  margin: 20px calc(-1 * var(--mb-padding)) calc(-1 * var(--mb-padding));
  padding: 14px var(--mb-padding) 20px;
  border-top: 1px solid var(--senda-border);
  background: var(--senda-surface);
}
