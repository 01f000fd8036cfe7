import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { usePalette } from '../theme/use-palette';

/** Fades content into the page as it scrolls behind the floating tab bar. */
export function PageFade({ height }: { height: number }) {
  const { page } = usePalette();
  return (
    <View aria-hidden className="absolute bottom-0 w-full" style={{ pointerEvents: 'none' }}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="page-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={page} stopOpacity={0} />
            <Stop offset="0.35" stopColor={page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#page-fade)" />
      </Svg>
    </View>
  );
}
