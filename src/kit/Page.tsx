import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StackHeader, TabHeader, type HeaderProps, type StackHeaderProps } from './Header';
import { GUTTER } from './theme';

/** For every list, so that the first tap works with the keyboard up. */
export const LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { paddingHorizontal: GUTTER, paddingBottom: 24 },
} as const;

type PageFrameProps = {
  children: ReactNode;
  /** The tab bar already keeps a tab clear of the home bar. */
  inTabs?: boolean;
};

/** Keeps a screen clear of the status bar, the home bar and the keyboard. */
export function PageFrame({ children, inTabs }: PageFrameProps): ReactElement {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const paddingBottom = inTabs ? 0 : bottom;
  // Android draws edge to edge and no longer resizes the window, so both platforms pad.
  // The keyboard covers the home bar, whose padding is therefore taken back.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      className="flex-1 bg-page"
    >
      <View
        className="w-full max-w-180 flex-1 self-center"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function PageScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView {...LIST_PROPS} tabIndex={0} className="flex-1">
      <View className="gap-6">{children}</View>
    </ScrollView>
  );
}

export function PageFooter({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3 border-t border-rule px-5 py-3">{children}</View>;
}

/** A tab that scrolls as a whole. One with a long list puts TabHeader in that list, inside a PageFrame. */
export function TabPage({ children, ...header }: HeaderProps & { children: ReactNode }): ReactElement {
  return (
    <PageFrame inTabs>
      <PageScroll>
        <TabHeader {...header} />
        {children}
      </PageScroll>
    </PageFrame>
  );
}

type StackPageProps = StackHeaderProps & {
  children: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** The children are a list that scrolls by itself. */
  hasList?: boolean;
};

export function StackPage({ children, footer, hasList, ...header }: StackPageProps): ReactElement {
  return (
    <PageFrame>
      <StackHeader {...header} />
      {hasList ? (
        <View className="flex-1">{children}</View>
      ) : (
        <PageScroll>
          <View className="gap-6 pt-4">{children}</View>
        </PageScroll>
      )}
      {footer ? <PageFooter>{footer}</PageFooter> : null}
    </PageFrame>
  );
}
