import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

type RowContentProps = { label: string; caption?: string; icon?: IconName; danger?: boolean };

export function RowContent({ label, caption, icon, danger }: RowContentProps): ReactElement {
  return (
    <>
      {icon && <IconTile name={icon} danger={danger} />}
      <View className="flex-1">
        <Text variant="bodyBold" tone={danger ? 'bad' : 'strong'}>
          {label}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
    </>
  );
}

type ListRowProps = RowContentProps & {
  onPress?: () => void;
  disabled?: boolean;
  /** A value or control. A row that can be pressed shows a chevron without one. */
  trailing?: ReactNode;
};

const ROW = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

export function ListRow({ onPress, disabled, trailing, ...content }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={ROW}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Tap
      flat
      label={content.label}
      accessibilityHint={content.caption}
      onPress={onPress}
      disabled={disabled}
      className={ROW}
    >
      <RowContent {...content} />
      {trailing ?? <Icon name="forward" size={18} tone="faint" />}
    </Tap>
  );
}

type RowGroupProps = { children: ReactNode; kind?: 'lifted' | 'plain' };

/** Rows in one card, with hairlines between them. */
export function RowGroup({ children, kind }: RowGroupProps): ReactElement {
  return (
    <Card flush kind={kind}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View className="mx-4 h-px bg-rule" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
