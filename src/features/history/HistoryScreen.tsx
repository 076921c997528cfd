import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Button, EmptyState, LIST_PROPS, PageFrame, TabHeader } from '@/kit';
import { ListHeading } from '@/shared/ListHeading';
import { useTrainingLog } from '@/state/history';
import { useSettings } from '@/state/settings';
import { newest, recentSessions } from '@/training/progress';
import { t } from '@/wording';
import { HISTORY_PAGE, historyListOf } from './historyList';
import { SessionCard } from './parts/SessionCard';

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const log = useTrainingLog();
  const { unit } = useSettings();
  const [count, setCount] = useState(HISTORY_PAGE);
  const { sessions, hasMore } = useMemo(() => newest(log.sessions(), count), [log, count]);
  const rows = useMemo(() => historyListOf(sessions), [sessions]);
  const workouts = t('log.workouts', { count: recentSessions(log, new Date()).length });
  const list = useRef<FlatList<(typeof rows)[number]>>(null);
  useScrollToTop(list);

  return (
    <PageFrame inTabs>
      <FlatList
        {...LIST_PROPS}
        ref={list}
        data={rows}
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        renderItem={({ item }) =>
          typeof item === 'string' ? <ListHeading title={item} /> : <SessionCard session={item} unit={unit} />
        }
        onEndReached={() => hasMore && setCount(count + HISTORY_PAGE)}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <View className={rows.length > 0 ? 'pb-2' : 'pb-5'}>
            <TabHeader
              title={t('history.title')}
              caption={t('history.recent', { workouts })}
              action={
                <Button
                  small
                  kind="raised"
                  icon="chart"
                  label={t('progress.title')}
                  onPress={() => navigation.navigate('Progress')}
                />
              }
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={
              <Button
                label={t('history.toPlans')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Plans' })}
              />
            }
          />
        }
      />
    </PageFrame>
  );
}
