import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, PageFrame } from '@/kit';
import { t } from '@/wording';

/** Shown in place of the app when a later version wrote the stored data. */
export function NewerDataScreen(): ReactElement {
  return (
    <PageFrame>
      <View role="alert" className="flex-1 justify-center p-5">
        <EmptyState icon="lock" title={t('settings.newerTitle')} message={t('settings.newerMessage')} />
      </View>
    </PageFrame>
  );
}
