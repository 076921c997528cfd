import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { haptic } from '@/device/haptics';
import { Button, PageFooter, PageFrame, PageScroll, Text } from '@/kit';
import { EquipmentToggles } from '@/shared/EquipmentToggles';
import { getSettings, updateSettings } from '@/state/settings';
import { t } from '@/wording';
import { InstallCheck } from './InstallCheck';

export function WelcomeScreen(): ReactElement {
  const [equipment, setEquipment] = useState(() => getSettings().equipment);
  const finish = (): void => {
    if (updateSettings({ equipment, onboarded: true })) haptic('success');
  };
  return (
    <PageFrame>
      <PageScroll>
        <View className="gap-2 pt-8">
          <Text variant="overline" tone="emberText">
            {t('welcome.name')}
          </Text>
          <Text variant="display" role="heading" aria-level={1} maxFontSizeMultiplier={1.5}>
            {t('welcome.title')}
          </Text>
          <Text tone="soft">{t('welcome.message')}</Text>
        </View>
        <EquipmentToggles owned={equipment} onChange={setEquipment} />
        <InstallCheck />
      </PageScroll>
      <PageFooter>
        <Button label={t('welcome.continue')} onPress={finish} />
      </PageFooter>
    </PageFrame>
  );
}
