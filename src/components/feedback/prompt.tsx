import { clsx } from 'clsx';
import { View } from 'react-native';

import { Button } from '../controls/button';
import type { IconName } from '../display/icon';
import { Text } from '../display/text';
import { useIsCompact } from '../theme/widths';

type Props = {
  message?: string;
  label: string;
  iconAfter?: IconName;
  isQuiet?: boolean;
  onPress: () => void;
};

/** One line that offers one thing to do. */
export function Prompt({ message, isQuiet, ...action }: Props) {
  const isCompact = useIsCompact();
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center rounded-button px-1',
        message ? 'justify-end' : 'justify-center',
        isQuiet ? 'bg-card' : 'bg-clay-wash',
      )}
    >
      {!!message && (
        <Text
          variant="detail"
          tone={isQuiet ? 'quiet' : 'ink'}
          className={clsx('shrink grow basis-[130px] py-2', isCompact ? 'px-3' : 'pl-3')}
        >
          {message}
        </Text>
      )}
      <Button variant="link" size="small" {...action} />
    </View>
  );
}
