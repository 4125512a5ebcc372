import { Box, Group, List, SegmentedControl, Stack, Text, Title } from '@mantine/core';
import { getDrugTextSections, LANGUAGE_NAMES, LANGUAGES, type DrugBody } from '@senda/domain';
import { FileText } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage } from '../../../shared/format';
import { SectionCard, StatusBadge } from '../../../shared/ui';
import { DrugPicture } from '../DrugPicture';

const LIST_SECTIONS = ['recommendations', 'precautions'] as const;

export function DrugPreview({ body }: { body: DrugBody }): ReactNode {
  const { t } = useTranslation('drugs');
  const [language, setLanguage] = useState(getLanguage);
  const sections = getDrugTextSections(body, language);

  return (
    <SectionCard title={t('preview.title')}>
      <Stack>
        <SegmentedControl
          aria-label={t('preview.language')}
          value={language}
          data={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
          onChange={setLanguage}
        />
        <Group gap="sm" wrap="nowrap">
          <DrugPicture name={body.name[language]} presentation={body.presentations[0]} size={56} />
          <Box miw={0}>
            <Text size="lg" fw={700} lang={language}>
              {body.name[language]}
            </Text>
            <Text c="dimmed">{body.brands.join(' · ')}</Text>
          </Box>
        </Group>
        {LIST_SECTIONS.map(section => (
          <Box key={section}>
            <Title order={3} mb={6}>
              {t(`fields.${section}`)}
            </Title>
            <List size="sm" spacing={6} lang={language}>
              {sections[section].map((item, index) => (
                <List.Item key={index}>{item}</List.Item>
              ))}
            </List>
          </Box>
        ))}
        <Stack gap={6}>
          <Title order={3}>{t('fields.leaflet')}</Title>
          {body.leafletFileIds[language] && (
            <StatusBadge tone="primary" icon={FileText}>
              {t(`leaflet.file.${language}`)}
            </StatusBadge>
          )}
          {sections.leaflet.map((paragraph, index) => (
            <Text key={index} lang={language}>
              {paragraph}
            </Text>
          ))}
        </Stack>
      </Stack>
    </SectionCard>
  );
}
