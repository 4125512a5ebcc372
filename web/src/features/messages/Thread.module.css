.thread {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  min-height: 0;
}

/* column-reverse starts the scroll position at the newest message and keeps it there. */
.scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  min-height: 0;
  overflow-y: auto;
  border-radius: 20px;
  background: var(--senda-background);
}

.messages {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  padding: 0 16px 16px;
}

.messages[data-empty='true'] {
  justify-content: center;
}

.separator {
  margin-top: 16px;
  color: var(--senda-textMuted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  text-align: center;
}

.bubble {
  align-self: flex-start;
  max-width: min(86%, 36rem);
  margin-top: 4px;
  padding: 10px 14px 8px;
  border-radius: 20px 20px 20px 6px;
  background: var(--senda-surface);
}

.bubble[data-first='true'] {
  margin-top: 12px;
}

.bubble[data-outgoing='true'] {
  align-self: flex-end;
  border-radius: 20px 20px 6px;
  background: var(--senda-primaryTint);
}

.bubble[data-own='true'] {
  background: var(--senda-primaryFill);
  color: var(--senda-onFill);
}

.bubble[data-status='failed'] {
  background: var(--senda-dangerTint);
  color: var(--senda-text);
}

.sender {
  margin-bottom: 2px;
  color: var(--senda-accent);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.attachments {
  padding-block: 4px;
  color: var(--senda-text);
}

.body {
  font-size: 0.9375rem;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 0 4px;
  margin-top: 2px;
  font-size: var(--mantine-font-size-xs);
}

.bubble[data-own='false'] .footer {
  color: var(--senda-textMuted);
}

.bubble[data-status='failed'] .footer {
  color: var(--senda-danger);
}

.thread .composerInput {
  padding: 10px 16px;
  border-radius: 22px;
}
