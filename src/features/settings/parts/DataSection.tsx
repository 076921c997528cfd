import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { haptic } from '@/device/haptics';
import { ListRow, Notice, RowGroup, Section, Sheet, Text } from '@/kit';
import { dayText, timeText } from '@/shared/logText';
import { useDamagedText } from '@/state/allData';
import { type BackupReading, countsOf } from '@/training/backup';
import type { Backup } from '@/training/records';
import { t } from '@/wording';
import { contentsText, faultText } from '../backupText';
import {
  askToDeleteAll,
  askToReplace,
  exportBackup,
  merge,
  pickBackup,
  shareDamagedText,
} from '../dataActions';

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

function RestoreSheet({
  backup,
  onClose,
}: {
  backup: Backup | undefined;
  onClose: () => void;
}): ReactElement {
  const closeAnd = (act: (chosen: Backup) => unknown) => (): void => {
    onClose();
    if (backup) act(backup);
  };
  return (
    <Sheet
      open={backup !== undefined}
      onClose={onClose}
      title={t('settings.import')}
      caption={
        backup &&
        t('settings.exportedOn', { day: dayText(backup.exportedAt), time: timeText(backup.exportedAt) })
      }
    >
      <Text tone="soft">{backup && t('settings.holds', { contents: contentsText(countsOf(backup)) })}</Text>
      <RowGroup kind="plain">
        <ListRow
          icon="addToList"
          label={t('settings.merge')}
          caption={t('settings.mergeCaption')}
          onPress={closeAnd(merge)}
        />
        <ListRow
          danger
          icon="swap"
          label={t('settings.replace')}
          caption={t('settings.replaceCaption')}
          onPress={closeAnd(askToReplace)}
        />
      </RowGroup>
    </Sheet>
  );
}
