.preview {
  display: block;
  width: 100%;
  height: 58dvh;
  border: 1px solid var(--senda-border);
  border-radius: 16px;
}
