import { createContext, use, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

// Room for a line of error or hint under the field.
const CLEARANCE = 32;

const FocusedField = createContext<(field: View | null) => void>(() => undefined);

/** A field reports itself on focus, and null on blur, so that it is kept above the keyboard. */
export const useReportFocus = () => use(FocusedField);

export function KeyboardScrollView({
  children,
  bottomSpace = 16,
}: {
  children: ReactNode;
  bottomSpace?: number;
}) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ field: null as View | null, offset: 0, height: 0 });

  function revealField() {
    const { field, offset, height: visibleHeight } = view.current;
    if (!content.current || visibleHeight === 0) return;
    field?.measureLayout(content.current, (_left, top, _width, height) => {
      const needed = Math.min(top, top + height + CLEARANCE - visibleHeight);
      if (needed > offset || top < offset)
        scroll.current?.scrollTo({ y: Math.min(top, Math.max(needed, offset)), animated: false });
    });
  }

  function reportFocus(field: View | null) {
    view.current.field = field;
    revealField();
  }

  return (
    <ScrollView
      ref={scroll}
      // Reachable by keyboard even when it holds only text.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={64}
      onScroll={({ nativeEvent }) => {
        view.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        const hasShrunk = nativeEvent.layout.height < view.current.height;
        view.current.height = nativeEvent.layout.height;
        if (hasShrunk) revealField();
      }}
    >
      <View
        ref={content}
        collapsable={false}
        className="w-full max-w-column gap-3 self-center px-4 pt-1"
        style={{ paddingBottom: bottomSpace }}
      >
        <FocusedField value={reportFocus}>{children}</FocusedField>
      </View>
    </ScrollView>
  );
}
