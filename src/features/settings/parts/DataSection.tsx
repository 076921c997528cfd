import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { haptic } from '@/device/haptics';
import { ListRow, Notice, RowGroup, Section } from '@/kit';
import { useDamagedText } from '@/state/allData';
import type { BackupReading } from '@/training/backup';
import { t } from '@/wording';
import { faultText } from '../backupText';
import { askToDeleteAll, exportBackup, pickBackup, shareDamagedText } from '../dataActions';
import { RestoreSheet } from './RestoreSheet';

export function DataSection(): ReactElement {
  const damagedText = useDamagedText();
  const [reading, setReading] = useState<BackupReading>();

  const importBackup = async (): Promise<void> => {
    setReading(undefined);
    const picked = await pickBackup();
    setReading(picked);
    if (!picked || picked.ok) return;
    haptic('error');
    AccessibilityInfo.announceForAccessibility(`${t('settings.invalid')}. ${faultText(picked.fault)}`);
  };

  return (
    <Section title={t('settings.data')} footnote={t('settings.dataNote')}>
      {reading?.ok === false && (
        <Notice
          title={t('settings.invalid')}
          message={`${faultText(reading.fault)} ${t('settings.nothingChanged')}`}
        />
      )}
      <RowGroup>
        <ListRow
          icon="share"
          label={t('settings.export')}
          caption={t('settings.exportCaption')}
          onPress={exportBackup}
        />
        <ListRow
          icon="download"
          label={t('settings.import')}
          caption={t('settings.importCaption')}
          onPress={importBackup}
        />
        {damagedText !== undefined && (
          <ListRow
            icon="alert"
            label={t('settings.shareDamaged')}
            caption={t('settings.shareDamagedCaption')}
            onPress={() => shareDamagedText(damagedText)}
          />
        )}
        <ListRow danger icon="delete" label={t('settings.deleteAll')} onPress={askToDeleteAll} />
      </RowGroup>
      <RestoreSheet backup={reading?.ok ? reading.backup : undefined} onClose={() => setReading(undefined)} />
    </Section>
  );
}
