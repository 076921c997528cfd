import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyingTo, familyOf, stepsOf } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { Card, RowGroup, Section, Text } from '@/kit';
import { MarkedLine } from '@/shared/MarkedLine';
import { t } from '@/wording';

export function FormGuide({ exercise }: { exercise: Exercise }): ReactElement {
  const { cues, breathing, feel, faults } = familyOf(exercise);
  return (
    <>
      <Section title={t('library.detail.steps')}>
        <Card className="gap-3">
          {stepsOf(exercise).map((step, index) => (
            <MarkedLine key={index} marker={`${index + 1}.`} text={step} />
          ))}
        </Card>
      </Section>
      <Section title={t('library.detail.cues')}>
        <RowGroup>
          <View className="gap-2 p-4">
            {cues.map(cue => (
              <MarkedLine key={cue} text={cue} />
            ))}
          </View>
          <Point title={t('library.detail.breathing')} text={breathing} />
          <Point title={t('library.detail.feel')} text={feel} />
        </RowGroup>
      </Section>
      <Section title={t('library.detail.faults')}>
        <RowGroup>
          {applyingTo(exercise, faults).map(({ sign, fix }) => (
            <Point key={sign} title={sign} text={fix} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

function Point({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View className="gap-0.5 px-4 py-3">
      <Text variant="bodyBold">{title}</Text>
      <Text tone="soft">{text}</Text>
    </View>
  );
}
