import type { ReactElement } from 'react';
import type { UnavailableReason } from '@/engines/status';
import { Button, Card, Notice, ProgressBar, Text } from '@/kit';
import { retryCoach } from '@/state/coach';
import { t } from '@/wording';

export function Preparing({ progress }: { progress: number }): ReactElement {
  return (
    <Card kind="plain" className="gap-2">
      <Text variant="bodyBold">{t('coach.preparing')}</Text>
      <ProgressBar label={t('coach.preparing')} fraction={progress} />
      <Text variant="caption">{t('coach.preparingMessage')}</Text>
    </Card>
  );
}

export function Unavailable({ reason }: { reason: UnavailableReason }): ReactElement {
  return (
    <Notice
      title={t('coach.unavailable')}
      message={`${t(`coach.reason.${reason}`)} ${t('coach.stillWorks')}`}
    >
      {reason !== 'unsupported' && (
        <Button small kind="tint" label={t('common.tryAgain')} onPress={retryCoach} />
      )}
    </Notice>
  );
}
