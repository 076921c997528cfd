import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip, SearchField, SwitchRow } from '@/kit';
import { CATEGORIES } from '@/training/categories';
import { t } from '@/wording';
import { prepareSearch } from '../browse';
import type { Browser } from '../useBrowser';

export function FilterBar({
  browser: { filters, change, hasEquipmentFilter },
}: {
  browser: Browser;
}): ReactElement {
  return (
    <View className="gap-2">
      <SearchField
        label={t('library.search')}
        value={filters.query}
        onFocus={prepareSearch}
        onChangeText={query => change({ query })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-5"
        contentContainerClassName="gap-2 px-5 py-1"
      >
        <Chip
          label={t('library.all')}
          selected={!filters.category}
          onPress={() => change({ category: undefined })}
        />
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            label={t(`exercise.category.${category}`)}
            selected={filters.category === category}
            onPress={() => change({ category: filters.category === category ? undefined : category })}
          />
        ))}
      </ScrollView>
      {hasEquipmentFilter && (
        <SwitchRow
          bare
          label={t('library.onlyMine')}
          value={filters.onlyMine}
          onChange={onlyMine => change({ onlyMine })}
        />
      )}
    </View>
  );
}
