import { clsx } from 'clsx';
import { View } from 'react-native';

import { useAnnounced } from '../accessibility/use-announced';
import { Button, Spinner } from '../controls/button';
import { Icon, TONE_BACKGROUNDS, type BackgroundTone, type IconName } from '../display/icon';
import { Text } from '../display/text';

type NoticeProps = {
  message: string;
  icon: IconName | 'spinner';
  tone?: BackgroundTone;
  actions?: { label: string; onPress: () => void }[];
  /** It reports something that has just happened, so a screen reader says it at once. */
  isAlert?: boolean;
};

export function Notice({ message, icon, tone = 'quiet', actions, isAlert }: NoticeProps) {
  const role = useAnnounced(isAlert ? message : undefined);
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center justify-end rounded-button px-1',
        TONE_BACKGROUNDS[tone],
      )}
    >
      <View className="grow basis-[190px] flex-row items-center gap-2.5 p-3">
        {icon === 'spinner' ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} />}
        <Text variant="detail" tone="ink" className="flex-1" role={role}>
          {message}
        </Text>
      </View>
      {actions && (
        <View className="max-w-full flex-row flex-wrap justify-end">
          {actions.map((action) => (
            <Button key={action.label} variant="link" size="small" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}
