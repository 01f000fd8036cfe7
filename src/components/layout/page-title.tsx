import { useEffect, useRef, type ReactNode } from 'react';
import { View, type Text } from 'react-native';

import { moveFocusTo } from '../accessibility/assistive';
import { useIsCramped } from '../theme/widths';
import { Words } from '../display/text';

const Eyebrow = ({ children, isHeading }: { children: string; isHeading?: boolean }) => (
  <View className="shrink flex-row items-center gap-2 px-1">
    <View className="h-0.5 w-[18px] rounded-full bg-ember" />
    <Words kind="eyebrow" className="shrink" {...(isHeading && { role: 'heading', 'aria-level': 2 })}>
      {children}
    </Words>
  </View>
);

export const SectionTitle = ({ children }: { children: string }) => (
  <View className="pt-3">
    <Eyebrow isHeading>{children}</Eyebrow>
  </View>
);

export type TitleProps = { eyebrow?: string; title: string; lead?: string; takesFocus?: boolean };

/** Takes the focus when it appears, so that keyboards and screen readers start each screen from its top. */
export function PageTitle({
  eyebrow,
  title,
  lead,
  takesFocus = true,
  children,
}: TitleProps & { children?: ReactNode }) {
  const heading = useRef<Text>(null);
  useEffect(() => {
    if (takesFocus && heading.current) moveFocusTo(heading.current);
  }, [takesFocus]);

  return (
    <View className="gap-1">
      {!!eyebrow && <Eyebrow>{eyebrow}</Eyebrow>}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Words
          ref={heading}
          role="heading"
          aria-level={1}
          kind={useIsCramped() ? 'figure' : 'title'}
          className="shrink px-1"
        >
          {title}
        </Words>
        {children}
      </View>
      {!!lead && (
        <Words kind="detail" className="px-1">
          {lead}
        </Words>
      )}
    </View>
  );
}
