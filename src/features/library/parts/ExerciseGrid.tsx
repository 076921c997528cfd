import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Exercise } from '@/catalog/exercise';
import { Button, EmptyState, GUTTER, ListCell, ListFrame, textScale } from '@/kit';
import { t } from '@/wording';
import type { Browser } from '../useBrowser';
import { ExerciseTile, TILE_MARGIN } from './ExerciseTile';
import { FilterBar } from './FilterBar';

type ExerciseGridProps = {
  browser: Browser;
  onPress: (exercise: Exercise) => void;
  header?: ReactNode;
  /** Makes each tile a checkbox. */
  picked?: readonly Exercise[];
};

const NARROWEST_TILE = 150;
const WIDEST_GRID = 720;

export function ExerciseGrid({ browser, onPress, header, picked }: ExerciseGridProps): ReactElement {
  const { width } = useWindowDimensions();
  const columns = Math.max(
    1,
    Math.floor(Math.min(width, WIDEST_GRID) / (NARROWEST_TILE * Math.sqrt(textScale()))),
  );
  const list = useRef<FlashListRef<Exercise>>(null);
  useScrollToTop(list);

  return (
    <ListFrame>
      <FlashList
        ref={list}
        data={browser.shown}
        extraData={picked}
        numColumns={columns}
        CellRendererComponent={ListCell}
        keyExtractor={exercise => exercise.id}
        // The list would otherwise chase its first tile down the page as a search reorders them.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER - TILE_MARGIN, paddingBottom: 16 }}
        ListHeaderComponent={
          <View className="gap-4 pb-1" style={{ paddingHorizontal: TILE_MARGIN }}>
            {header ?? <View />}
            <FilterBar browser={browser} />
          </View>
        }
        ListFooterComponent={<GridEnd browser={browser} />}
        renderItem={({ item }) => (
          <ExerciseTile exercise={item} isPicked={picked?.includes(item)} onPress={onPress} />
        )}
      />
    </ListFrame>
  );
}

/** Says what the filters keep out, and offers the way to it. */
function GridEnd({
  browser: { shown, hidden, filters, change, hasEquipmentFilter },
}: {
  browser: Browser;
}): ReactElement {
  const turnOffFilter = (): void => change({ onlyMine: false });
  const isEmpty = shown.length === 0;
  const isFiltered = hasEquipmentFilter && filters.onlyMine;
  return (
    <View style={{ padding: TILE_MARGIN }}>
      {!isEmpty && hidden > 0 && (
        <Button small kind="link" label={t('library.hidden', { count: hidden })} onPress={turnOffFilter} />
      )}
      {isEmpty && isFiltered && (
        <EmptyState
          icon="noMatch"
          title={t('library.noMatchFiltered')}
          action={<Button label={t('library.turnOffFilter')} onPress={turnOffFilter} />}
        />
      )}
      {isEmpty && !isFiltered && (
        <EmptyState
          icon="noMatch"
          title={t('library.noMatch')}
          message={t('library.noMatchMessage')}
          action={
            <Button
              kind="outline"
              label={t('library.showAll')}
              onPress={() => change({ query: '', category: undefined })}
            />
          }
        />
      )}
    </View>
  );
}
