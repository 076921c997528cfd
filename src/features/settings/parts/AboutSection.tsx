import { type ReactElement, useEffect, useState } from 'react';
import type { ModelCard } from '@/engines/status';
import { ListRow, RowGroup, Section, Sheet, Text } from '@/kit';
import { describeModel } from '@/state/coach';
import { t } from '@/wording';

export function AboutSection(): ReactElement {
  // Undefined until known, and null when there is no model.
  const [model, setModel] = useState<ModelCard | null>();
  useEffect(() => void describeModel().then(card => setModel(card ?? null)), []);
  const [isLicenceOpen, setLicenceOpen] = useState(false);
  const noModel = model === null ? t('settings.noModel') : undefined;
  return (
    <Section title={t('settings.about')}>
      <RowGroup>
        <ListRow
          icon="chat"
          label={t('settings.model')}
          caption={
            model ? t('settings.modelCaption', { name: model.name, licence: model.licenceName }) : noModel
          }
          onPress={model ? () => setLicenceOpen(true) : undefined}
        />
        <ListRow icon="search" label={t('settings.reader')} caption={t('settings.readerCaption')} />
        <ListRow icon="video" label={t('settings.demos')} caption={t('settings.demosCaption')} />
        <ListRow icon="info" label={t('settings.advice')} caption={t('settings.adviceCaption')} />
      </RowGroup>
      {model && (
        <Sheet
          open={isLicenceOpen}
          onClose={() => setLicenceOpen(false)}
          title={model.name}
          caption={model.source}
        >
          <Text variant="caption" tone="soft">
            {model.licenceText}
          </Text>
        </Sheet>
      )}
    </Section>
  );
}
