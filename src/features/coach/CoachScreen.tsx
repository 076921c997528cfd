import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { PageFrame, PageScroll, TabHeader } from '@/kit';
import { exerciseName } from '@/shared/exerciseText';
import type { TabRoutes } from '@/shell/routes';
import { useChat } from '@/state/chat';
import { prepareCoach, useEngineStatus } from '@/state/coach';
import { useSettings } from '@/state/settings';
import { t } from '@/wording';
import { ask, askOrDraft } from './ask';
import { Composer } from './parts/Composer';
import { Preparing, Unavailable } from './parts/EngineNotices';
import { Intro } from './parts/Intro';
import { Thread } from './parts/Thread';
import { ThreadHeader } from './parts/ThreadHeader';

export function CoachScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Coach'>): ReactElement {
  const chat = useChat();
  const settings = useSettings();
  const status = useEngineStatus();
  const isReady = status.phase === 'ready';
  const waking = status.phase === 'loading' ? t('coach.waking') : undefined;
  const askAbout = route.params?.askAbout;

  // Also on becoming ready, since a model that was released in the background has forgotten its prompt.
  useEffect(() => {
    if (navigation.isFocused()) prepareCoach(settings);
    return navigation.addListener('focus', () => prepareCoach(settings));
  }, [navigation, settings, isReady]);

  useEffect(() => {
    if (!askAbout) return;
    navigation.setParams({ askAbout: undefined });
    askOrDraft(t('coach.askAbout', { name: exerciseName(askAbout) }));
  }, [askAbout, navigation]);

  return (
    <PageFrame inTabs>
      {chat.length > 0 ? (
        <>
          <ThreadHeader caption={waking} />
          <Thread chat={chat} />
        </>
      ) : (
        <PageScroll>
          <TabHeader title={t('coach.title')} caption={waking ?? t('coach.private')} />
          <Intro onAsk={ask} />
        </PageScroll>
      )}
      <View className="gap-2 px-4 pt-2 pb-3">
        {status.phase === 'preparing' && <Preparing progress={status.progress} />}
        {status.phase === 'unavailable' ? <Unavailable reason={status.reason} /> : <Composer />}
      </View>
    </PageFrame>
  );
}
