import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardScrollView } from '../layout/keyboard-scroll-view';
import { COLUMN_WIDTH, GUTTER, TAB_BAR_HEIGHT } from '../theme/shape';
import { Frame } from './frame';

/** A banner shown on every screen, such as that for a failed save. */
export const BannerContext = createContext<ReactNode>(null);

type FrameProps = {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned under the header, for news that must not scroll out of sight. */
  notice?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  isUnderTabBar?: boolean;
  children: ReactNode;
};

function useBottomSpace(isUnderTabBar?: boolean) {
  return Math.max(useSafeAreaInsets().bottom, GUTTER) + (isUnderTabBar ? TAB_BAR_HEIGHT : 0);
}

function ScreenFrame({ header, notice, footer, isUnderTabBar, children }: FrameProps) {
  const { top } = useSafeAreaInsets();
  const bottomSpace = useBottomSpace(isUnderTabBar);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Frame role="main" className="flex-1 bg-page" messagesAbove={footer ? footerHeight : bottomSpace}>
      <View className="w-full max-w-column gap-2 self-center px-4 pb-2" style={{ paddingTop: top + 12 }}>
        {use(BannerContext)}
        {header && <View className="flex-row items-center justify-between gap-3">{header}</View>}
        {notice}
      </View>
      {children}
      {footer && (
        <View
          className="w-full max-w-column gap-2 self-center px-4 pt-2"
          style={{ paddingBottom: bottomSpace }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      )}
    </Frame>
  );
}

/** Owns the safe area, the keyboard and scrolling. A new `page` starts again from the top. */
export function Screen({ page, children, ...frame }: FrameProps & { page?: string }) {
  const bottomSpace = useBottomSpace(frame.isUnderTabBar);
  return (
    <ScreenFrame {...frame}>
      <KeyboardScrollView key={page} bottomSpace={frame.footer ? GUTTER : bottomSpace + GUTTER}>
        {children}
      </KeyboardScrollView>
    </ScreenFrame>
  );
}

type ListProps<Row> = FrameProps &
  Pick<FlatListProps<Row>, 'data' | 'renderItem' | 'keyExtractor' | 'initialNumToRender' | 'windowSize'> & {
    whenEmpty?: ReactElement;
  };

/** A screen that ends in a long list, of which only the rows near the viewport are drawn. */
export function ListScreen<Row>({
  header,
  footer,
  isUnderTabBar,
  children,
  whenEmpty,
  ...list
}: ListProps<Row>) {
  const paddingBottom = useBottomSpace(isUnderTabBar) + GUTTER;
  return (
    <ScreenFrame header={header} footer={footer} isUnderTabBar={isUnderTabBar}>
      <FlatList
        contentContainerStyle={{
          width: '100%',
          maxWidth: COLUMN_WIDTH,
          alignSelf: 'center',
          paddingHorizontal: GUTTER,
          paddingBottom,
        }}
        ListHeaderComponent={<View className="gap-3 pb-2 pt-1">{children}</View>}
        ListEmptyComponent={whenEmpty}
        tabIndex={0}
        windowSize={5}
        maxToRenderPerBatch={6}
        {...list}
      />
    </ScreenFrame>
  );
}
