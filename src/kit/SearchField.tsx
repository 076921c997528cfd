import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';
import { useKitLabels } from './labels';

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
};

const LONGEST_QUERY = 80;

export function SearchField({ label, value, onChangeText, onFocus }: SearchFieldProps): ReactElement {
  const labels = useKitLabels();
  return (
    <View className="min-h-13 flex-row items-center gap-2.5 rounded-full bg-panel pr-1 pl-4 shadow-row">
      <Icon name="search" tone="faint" />
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        maxLength={LONGEST_QUERY}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="flex-1 font-medium text-body"
      />
      {value !== '' && (
        <IconButton icon="close" label={labels.clearSearch} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
