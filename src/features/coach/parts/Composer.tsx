import { useState, type ReactElement } from 'react';
import { Platform, View, type TextInputKeyPressEvent } from 'react-native';
import { FieldError, IconButton, Input, Text } from '@/kit';
import { stopCoach, useCanSend, useIsGenerating } from '@/state/coach';
import { MESSAGE_LENGTH } from '@/training/limits';
import { t } from '@/wording';
import { ask, useTypedText } from '../ask';

const COUNT_FROM = MESSAGE_LENGTH.max * 0.8;

/** In a browser the event also says whether Shift is down, or a character is being composed. */
function isPlainEnter({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing;
}

export function Composer(): ReactElement {
  const text = useTypedText();
  const isGenerating = useIsGenerating();
  const canSend = useCanSend();
  const [isFocused, setFocused] = useState(false);
  const count = { length: text.trim().length, max: MESSAGE_LENGTH.max };
  // A long paste is kept and refused: cutting it would drop its end unseen.
  const isTooLong = count.length > count.max;
  const isSendable = canSend && count.length >= MESSAGE_LENGTH.min && !isTooLong;
  const outline = isFocused ? 'border-ember' : 'border-edge';

  const send = (): void => {
    if (isSendable && ask(text)) useTypedText.setState('');
  };
  const sendOnEnter = (event: TextInputKeyPressEvent): void => {
    if (!isPlainEnter(event)) return;
    event.preventDefault();
    send();
  };

  return (
    <View className="gap-1">
      {isTooLong && <FieldError message={t('coach.tooLong', count)} />}
      {!isTooLong && count.length >= COUNT_FROM && (
        <Text variant="caption" className="px-1 tabular-nums">
          {t('coach.length', count)}
        </Text>
      )}
      <View
        className={`flex-row items-end gap-2 rounded-hero border bg-panel py-1 pr-1 pl-5 ${isTooLong ? 'border-bad' : outline}`}
      >
        <Input
          multiline
          label={t('coach.input')}
          placeholder={t('coach.placeholder')}
          value={text}
          onChangeText={typed => useTypedText.setState(typed)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
          onSubmitEditing={send}
          submitBehavior="submit"
          enterKeyHint="send"
          className="max-h-32 flex-1 py-[11px] font-regular text-body web:field-sizing-content"
        />
        {isGenerating ? (
          <IconButton
            key="stop"
            kind="charcoal"
            icon="stop"
            iconFilled
            label={t('coach.stop')}
            onPress={stopCoach}
          />
        ) : (
          <IconButton
            key="send"
            kind={isSendable ? 'accent' : 'sunken'}
            icon="send"
            label={t('coach.send')}
            disabled={!isSendable}
            onPress={send}
          />
        )}
      </View>
    </View>
  );
}
