.card {
  display: flex;
  align-items: center;
  gap: 10px;
  max-width: min(100%, 20rem);
  padding: 8px 14px 8px 8px;
  border-radius: 20px;
  background: var(--senda-surfaceMuted);
  color: var(--senda-text);
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  overflow: hidden;
  border-radius: 16px;
  background: var(--senda-accentTint);
  color: var(--senda-accent);
}

.tile img {
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}

.content {
  display: block;
  width: 100%;
  height: 68dvh;
  border: 0;
  border-radius: 16px;
  background: var(--senda-mediaBackdrop);
  object-fit: contain;
}
