import { Children, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTextWidth } from '../theme/widths';

/** Equal cells in one row, or in even rows where the text would have less than `cellWidth` each. */
export function Grid({ cellWidth, children, ...view }: ViewProps & { cellWidth: number }) {
  const cells = Children.toArray(children).filter(isValidElement<{ grow?: boolean }>);
  const fitting = Math.max(1, Math.floor(useTextWidth() / cellWidth));
  const columns = Math.ceil(cells.length / Math.ceil(cells.length / fitting));
  // Controls that share a row by themselves need no view around each.
  if (columns === cells.length && cells.every((cell) => cell.props.grow))
    return (
      <View className="flex-row gap-2" {...view}>
        {children}
      </View>
    );

  // A hair under the exact share, which rounding could push onto the next line.
  const width = `${99.99 / columns}%` as const;
  return (
    <View className="-m-1 flex-row flex-wrap" {...view}>
      {cells.map((cell) => (
        <View key={cell.key} className="flex-row p-1" style={{ width }}>
          {cell}
        </View>
      ))}
    </View>
  );
}
