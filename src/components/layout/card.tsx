import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '../theme/shape';

const SURFACE = 'rounded-card border border-line bg-card px-4';

export const Card = ({ className, isDense, ...view }: ViewProps & { isDense?: boolean }) => (
  <View
    className={clsx(SURFACE, isDense ? 'gap-2 py-3' : 'gap-3 py-4', className)}
    style={SHADOWS.card}
    {...view}
  />
);

/** A card of rows with a line between each. The rows bring their own vertical space. */
export const RowCard = ({ children }: { children: ReactNode }) => (
  <View className={SURFACE} style={SHADOWS.card}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </View>
);

export const Divider = () => <View className="h-px bg-line" />;
