import { DEMO_FILES } from '@assets/demos';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EXERCISES } from '@/catalog/catalog';
import { Icon, Notice, Text } from '@/kit';
import { describeModel, wakeCoach } from '@/state/coach';
import { t } from '@/wording';

/** Says whether the model and the videos are there. Neither one's absence blocks first launch. */
export function InstallCheck(): ReactElement {
  const [hasModel, setHasModel] = useState<boolean>();
  const hasVideos = EXERCISES.every(({ id }) => id in DEMO_FILES);

  useEffect(() => {
    void describeModel().then(model => setHasModel(model !== undefined));
    // The model is copied and loaded while the trainee picks equipment.
    wakeCoach();
  }, []);

  return (
    <View className="gap-3">
      {hasModel === false && (
        <Notice
          title={t('coach.unavailable')}
          message={`${t('coach.reason.missing')} ${t('coach.stillWorks')}`}
        />
      )}
      {!hasVideos && <Notice title={t('welcome.noVideos')} message={t('welcome.noVideosMessage')} />}
      {hasModel !== false && hasVideos && (
        <View className="flex-row gap-2 px-1">
          <Icon name="lock" size={16} tone="faint" />
          <Text variant="caption" className="flex-1">
            {hasModel ? t('welcome.ready', { count: EXERCISES.length }) : t('welcome.checking')}
          </Text>
        </View>
      )}
    </View>
  );
}
