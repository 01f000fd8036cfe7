import type { ReactNode } from 'react';
import { View } from 'react-native';

/** One row of a timeline. Rows stack into an unbroken line. */
export const TimelineItem = ({ colour, children }: { colour: string; children: ReactNode }) => (
  <View className="ml-1.5 border-l-2 border-line py-1 pl-3">
    <View className="absolute -left-[7px] top-6 h-3 w-3 rounded-full" style={{ backgroundColor: colour }} />
    {children}
  </View>
);
