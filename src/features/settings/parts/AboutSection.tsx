import { type ReactElement, useEffect, useState } from 'react';
import licences from '@assets/models/licences.json';
import type { ModelCard } from '@/engines/status';
import { ListRow, RowGroup, Section, Sheet, Text } from '@/kit';
import { describeModel } from '@/state/coach';
import { t } from '@/wording';

const WORD_VECTORS: ModelCard = {
  name: 'all-MiniLM-L6-v2',
  source: 'huggingface.co/sentence-transformers/all-MiniLM-L6-v2',
  licenceName: 'Apache-2.0',
  licenceText: licences['Apache-2.0'],
};

export function AboutSection(): ReactElement {
  // Undefined until known, and null when there is no model.
  const [model, setModel] = useState<ModelCard | null>();
  useEffect(() => void describeModel().then(card => setModel(card ?? null)), []);
  const [opened, setOpened] = useState<ModelCard>();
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
          onPress={model ? () => setOpened(model) : undefined}
        />
        <ListRow
          icon="search"
          label={t('settings.reader')}
          caption={t('settings.readerCaption')}
          onPress={() => setOpened(WORD_VECTORS)}
        />
        <ListRow icon="video" label={t('settings.demos')} caption={t('settings.demosCaption')} />
        <ListRow icon="info" label={t('settings.advice')} caption={t('settings.adviceCaption')} />
      </RowGroup>
      {[model ?? [], WORD_VECTORS].flat().map(card => (
        <Sheet
          key={card.name}
          open={opened === card}
          onClose={() => setOpened(undefined)}
          title={card.name}
          caption={card.source}
        >
          <Text variant="caption" tone="soft">
            {card.licenceText}
          </Text>
        </Sheet>
      ))}
    </Section>
  );
}
