import { clsx } from 'clsx';
import { useEffect, useRef, type ReactNode } from 'react';
import { View, type Text as NativeText } from 'react-native';

import { moveFocusTo } from '../accessibility/assistive';
import { Text } from '../display/text';
import { useIsCompact } from '../theme/widths';

const Eyebrow = ({ children, isHeading }: { children: string; isHeading?: boolean }) => (
  <View className="shrink flex-row items-center gap-2 px-1">
    <View className="h-0.5 w-[18px] rounded-full bg-ember" />
    <Text variant="eyebrow" className="shrink" {...(isHeading && { role: 'heading', 'aria-level': 2 })}>
      {useIsCompact() ? children.replace(' · ', '\n') : children}
    </Text>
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
  isCentred,
  children,
}: TitleProps & { isCentred?: boolean; children?: ReactNode }) {
  const heading = useRef<NativeText>(null);
  useEffect(() => {
    if (takesFocus && heading.current) moveFocusTo(heading.current);
  }, [takesFocus]);

  const titleText = (
    <Text
      ref={heading}
      role="heading"
      aria-level={1}
      variant={useIsCompact() ? 'figure' : 'title'}
      className={clsx('max-w-full px-1', isCentred && 'text-center')}
    >
      {title}
    </Text>
  );
  return (
    <View className={clsx('gap-1', isCentred && 'max-w-full items-center')}>
      {!!eyebrow && <Eyebrow>{eyebrow}</Eyebrow>}
      {children ? (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          {titleText}
          {children}
        </View>
      ) : (
        titleText
      )}
      {!!lead && (
        <Text variant="detail" className={clsx('px-1', isCentred && 'text-center')}>
          {lead}
        </Text>
      )}
    </View>
  );
}
