import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, IconTile, Section, Tap, Text } from '@/kit';
import { equipmentText } from '@/shared/exerciseText';
import { useCanSend } from '@/state/coach';
import { useSettings } from '@/state/settings';
import { t } from '@/wording';

const SAMPLES = [
  { key: 'plan', icon: 'timer' },
  { key: 'programme', icon: 'calendar' },
  { key: 'form', icon: 'target' },
] as const;

export function Intro({ onAsk }: { onAsk: (text: string) => void }): ReactElement {
  const navigation = useNavigation();
  const canSend = useCanSend();
  const equipment = equipmentText(useSettings().equipment);
  return (
    <>
      <View className="rounded-hero bg-slab px-6 pt-7 pb-2">
        <Text variant="figure" tone="onSlab" role="heading" aria-level={2} maxFontSizeMultiplier={1.5}>
          {t('coach.intro.title')}
        </Text>
        <Text tone="onSlabSoft" className="mt-2 mb-3">
          {t('coach.intro.message')}
        </Text>
        <Tap
          flat
          label={t('coach.intro.changeEquipment', { equipment })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
          className="min-h-14 flex-row items-center gap-2 py-2"
        >
          <Icon name="dumbbell" size={18} tone="onSlabEmber" />
          <Text variant="label" tone="onSlabEmber" className="flex-1">
            {t('coach.intro.equipment', { equipment })}
          </Text>
          <Icon name="forward" size={18} tone="onSlabEmber" />
        </Tap>
      </View>
      <Section title={t('coach.intro.tryAsking')} footnote={t('coach.intro.notMedical')}>
        {SAMPLES.map(({ key, icon }) => (
          <Tap
            key={key}
            label={t(`coach.samples.${key}`)}
            disabled={!canSend}
            onPress={() => onAsk(t(`coach.samples.${key}`))}
            className="min-h-14 flex-row items-center gap-3 rounded-card bg-panel py-2 pr-4 pl-3 shadow-row"
          >
            <IconTile name={icon} />
            <Text variant="bodyBold" className="flex-1">
              {t(`coach.samples.${key}`)}
            </Text>
          </Tap>
        ))}
      </Section>
    </>
  );
}
