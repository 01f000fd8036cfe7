import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/button';
import { KeyboardScrollView } from '../layout/keyboard-scroll-view';
import { PageTitle, type TitleProps } from '../layout/page-title';
import { GUTTER } from '../theme/shape';

export type PanelProps = TitleProps & { children?: ReactNode; footer: ReactNode; onClose?: () => void };

/** The surface that rises from the bottom, for sheets and questions alike. */
export function Panel({ children, footer, onClose, ...title }: PanelProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      className="w-full max-w-column shrink self-center overflow-hidden rounded-t-card border border-b-0 border-line bg-page pt-4"
      style={{ marginTop: top + GUTTER, paddingBottom: Math.max(bottom, GUTTER) }}
    >
      <KeyboardScrollView>
        <View className="flex-row items-start gap-2">
          <View className="flex-1 pt-1">
            <PageTitle {...title} />
          </View>
          {onClose && <IconButton icon="x" label="Close" onPress={onClose} />}
        </View>
        {children}
      </KeyboardScrollView>
      <View className="gap-2 px-4 pt-1">{footer}</View>
    </View>
  );
}
