import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../display/text';
import { useTextScale } from '../theme/text-scale';

type Row = { cells: string[]; note?: string };

const LETTER_WIDTH = 8;

/** The exact figures behind a chart. The first column names the row, and takes a line of its own where room is short. */
export function FigureTable({
  headings,
  rows,
  children,
}: {
  headings: string[];
  rows: Row[];
  children?: ReactNode;
}) {
  const textScale = useTextScale();
  const lines: Row[] = [{ cells: headings }, ...rows];
  const widths = headings.map(
    (_, column) =>
      Math.max(...lines.map(({ cells }) => cells[column]?.length ?? 0)) * LETTER_WIDTH * textScale,
  );
  return (
    <View className="gap-1.5 rounded-control bg-page p-3">
      {lines.map(({ cells, note }, row) => (
        <View key={row} accessible className="flex-row flex-wrap justify-end gap-x-3">
          {cells.map((cell, column) => (
            <View
              key={column}
              className={column === 0 ? 'max-w-full grow' : 'max-w-full'}
              style={{ width: widths[column] }}
            >
              <Text
                variant={row === 0 ? 'caption' : 'detail'}
                tone="ink"
                className={column > 0 ? 'text-right' : undefined}
              >
                {cell}
              </Text>
            </View>
          ))}
          {!!note && (
            <Text variant="detail" className="w-full">
              {note}
            </Text>
          )}
        </View>
      ))}
      {children}
    </View>
  );
}
