/* Keeps a focused field clear of the sticky title and buttons. */
.content {
  scroll-padding-block: 6rem;
}

.actions {
  position: sticky;
  bottom: 0;
  z-index: 5;
  margin: 12px calc(-1 * var(--mb-padding)) calc(-1 * var(--mb-padding));
  padding: 14px var(--mb-padding) 20px;
  background: var(--senda-surface);
}
