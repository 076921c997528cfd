import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { confirm, IconButton, PageFrame, TabHeader } from '@/kit';
import { exerciseName } from '@/shared/exerciseText';
import type { TabRoutes } from '@/shell/routes';
import { useChat } from '@/state/chat';
import { clearChat, prepareCoach, useEngineStatus } from '@/state/coach';
import { useSettings } from '@/state/settings';
import { t } from '@/wording';
import { ask, askOrDraft } from './ask';
import { Composer } from './parts/Composer';
import { Preparing, Unavailable } from './parts/EngineNotices';
import { Intro } from './parts/Intro';
import { Thread } from './parts/Thread';

async function confirmAndClear(): Promise<void> {
  const question = { title: t('coach.clearTitle'), message: t('coach.clearMessage') };
  if (await confirm({ ...question, confirmLabel: t('coach.clearConfirm'), danger: true })) clearChat();
}

export function CoachScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Coach'>): ReactElement {
  const chat = useChat();
  const settings = useSettings();
  const status = useEngineStatus();
  const isReady = status.phase === 'ready';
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
      <View className="px-5 pb-2">
        <TabHeader
          title={t('coach.title')}
          caption={t(status.phase === 'loading' ? 'coach.waking' : 'coach.private')}
          action={
            chat.length > 0 && (
              <IconButton kind="raised" icon="delete" label={t('coach.clear')} onPress={confirmAndClear} />
            )
          }
        />
      </View>
      {chat.length > 0 ? <Thread chat={chat} /> : <Intro onAsk={ask} />}
      <View className="gap-2 px-4 pt-2 pb-3">
        {status.phase === 'preparing' && <Preparing progress={status.progress} />}
        {status.phase === 'unavailable' ? <Unavailable reason={status.reason} /> : <Composer />}
      </View>
    </PageFrame>
  );
}
