import { Button } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function CopyTextButton({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { copied, copy } = useClipboard();

  return (
    <Button
      variant="default"
      leftSection={copied ? <Check size={18} /> : <Copy size={18} />}
      onClick={() => copy(text)}
    >
      {t(copied ? 'actions.copied' : 'actions.copy')}
    </Button>
  );
}
