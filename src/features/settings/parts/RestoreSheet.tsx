import type { ReactElement } from 'react';
import { ListRow, RowGroup, Sheet, Text } from '@/kit';
import { dayText, timeText } from '@/shared/timeText';
import { countsOf } from '@/training/backup';
import type { Backup } from '@/training/records';
import { t } from '@/wording';
import { contentsText } from '../backupText';
import { askToReplace, merge } from '../dataActions';

type RestoreSheetProps = { backup: Backup | undefined; onClose: () => void };

export function RestoreSheet({ backup, onClose }: RestoreSheetProps): ReactElement {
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
