import { Button, FileButton, Group, Input, Text } from '@mantine/core';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { Upload } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys, useErrorMessage } from '../../shared/api';
import { createUploadBody, findFileIssue, getAcceptedTypes } from './fileChecks';
import { FileItem } from './FileItem';
import { FileViewer } from './FileViewer';

interface CentreFileInputProps {
  kind: 'image' | 'pdf';
  label: string;
  value: string | null;
  disabled?: boolean;
  onChange: (fileId: string | null) => void;
}

/** Uploads a drug photograph or a leaflet as soon as it is chosen, and reports its id. */
export function CentreFileInput({
  kind,
  label,
  value,
  disabled = false,
  onChange,
}: CentreFileInputProps): ReactNode {
  const { t } = useTranslation('attachments');
  const getErrorMessage = useErrorMessage();
  const resetRef = useRef<() => void>(null);
  const [error, setError] = useState<unknown>(null);
  const [openId, setOpenId] = useState<string | null>(null);
  const { data: storedFile } = useQuery({
    queryKey: queryKeys.content('centreFile', value),
    queryFn: value ? () => api.get('/centre-files/{id}', { params: { id: value } }) : skipToken,
  });
  const upload = useMutation({
    mutationFn: (file: File) =>
      api.post('/centre-files', { body: createUploadBody(file), timeoutMs: 0 }),
    onSuccess: ({ id }) => onChange(id),
    onError: setError,
  });

  function uploadChosenFile(file: File | null): void {
    const issue = file && findFileIssue(file, [kind]);
    setError(issue);
    if (file && !issue) {
      upload.mutate(file);
    }
    resetRef.current?.();
  }

  return (
    <Input.Wrapper
      label={label}
      labelElement="div"
      role="group"
      aria-label={label}
      error={error ? getErrorMessage(error) : null}
      errorProps={{ role: 'alert' }}
    >
      <Group gap="xs" my={4}>
        {storedFile && (
          <FileItem
            owner="centre"
            file={storedFile}
            tileLabel={t('kinds.image')}
            tileSize={56}
            onOpen={() => setOpenId(storedFile.id)}
          />
        )}
        {!disabled && (
          <FileButton
            accept={getAcceptedTypes([kind])}
            resetRef={resetRef}
            onChange={uploadChosenFile}
          >
            {buttonProps => (
              <Button
                {...buttonProps}
                variant="default"
                leftSection={<Upload size={18} />}
                loading={upload.isPending}
              >
                {value ? t('input.replace') : t(`input.${kind}`)}
              </Button>
            )}
          </FileButton>
        )}
        {disabled && !value && <Text c="dimmed">{t('input.none')}</Text>}
        {value && !disabled && (
          <Button variant="subtle" color="danger" onClick={() => onChange(null)}>
            {t('input.remove')}
          </Button>
        )}
      </Group>
      <FileViewer
        owner="centre"
        files={storedFile ? [storedFile] : []}
        openId={openId}
        onOpenIdChange={setOpenId}
      />
    </Input.Wrapper>
  );
}
