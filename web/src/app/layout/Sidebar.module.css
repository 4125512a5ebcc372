.sidebar {
  background: var(--senda-surface);
}

.panel {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  padding: 14px;
  overflow-y: auto;
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  min-height: 50px;
  padding-inline-start: 12px;
}

.menuButton {
  display: none;
}

.menu {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: space-between;
  gap: var(--mantine-spacing-md);
  margin-top: 14px;
}

.links {
  display: grid;
  gap: 4px;
}

.link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 14px;
  border-radius: var(--mantine-radius-xl);
  color: var(--senda-textMuted);
  font-weight: 500;
  text-decoration: none;
}

.link:hover,
.account:hover {
  background: var(--senda-surfaceMuted);
}

.link[aria-current='page'] {
  background: var(--senda-primaryTint);
  color: var(--senda-primary);
  font-weight: 600;
}

.alertsShortcut {
  composes: link;
  margin-inline: auto 4px;
}

.linkLabel {
  flex: 1;
}

.account {
  padding: 8px;
  border-radius: var(--mantine-radius-lg);
}

@media (max-width: 62em) {
  .panel {
    position: static;
    height: auto;
    padding: 6px 12px;
  }

  .menuButton {
    display: inline-flex;
  }

  .menu[data-expanded='false'] {
    display: none;
  }
}
