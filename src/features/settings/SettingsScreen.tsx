import type { ReactElement } from 'react';
import { haptic } from '@/device/haptics';
import { Section, Segmented, TabPage } from '@/kit';
import { EquipmentToggles } from '@/shared/EquipmentToggles';
import { updateSettings, useSettings } from '@/state/settings';
import { WEIGHT_UNITS } from '@/training/units';
import { t } from '@/wording';
import { AboutSection } from './parts/AboutSection';
import { DataSection } from './parts/DataSection';

export function SettingsScreen(): ReactElement {
  const { equipment, unit } = useSettings();
  return (
    <TabPage title={t('settings.title')} caption={t('settings.caption')}>
      <Section title={t('settings.equipment')}>
        <EquipmentToggles owned={equipment} onChange={owned => updateSettings({ equipment: owned })} />
      </Section>
      <Section title={t('settings.unit')}>
        <Segmented
          label={t('settings.unit')}
          options={WEIGHT_UNITS.map(value => ({ value, label: t(`settings.units.${value}`) }))}
          value={unit}
          onChange={chosen => {
            haptic('select');
            updateSettings({ unit: chosen });
          }}
        />
      </Section>
      <DataSection />
      <AboutSection />
    </TabPage>
  );
}
