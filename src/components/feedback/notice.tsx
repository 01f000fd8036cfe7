import { clsx } from 'clsx';
import { View } from 'react-native';

import { useAnnounced } from '../accessibility/use-announced';
import { Button, Spinner } from '../controls/button';
import { Icon, WASHES, type IconName, type WashTone } from '../display/icon';
import { Words } from '../display/text';

type NoticeProps = {
  message: string;
  icon: IconName | 'spinner';
  tone?: WashTone;
  actions?: { label: string; onPress: () => void }[];
  /** It reports something that has just happened, so a screen reader says it at once. */
  isNews?: boolean;
};

export function Notice({ message, icon, tone = 'quiet', actions = [], isNews }: NoticeProps) {
  const alert = useAnnounced(isNews ? message : undefined);
  return (
    <View className={clsx('flex-row flex-wrap items-center justify-end rounded-button px-1', WASHES[tone])}>
      <View className="grow basis-[190px] flex-row items-center gap-2.5 p-3">
        {icon === 'spinner' ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} />}
        <Words kind="detail" tone="ink" className="flex-1" {...alert}>
          {message}
        </Words>
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end">
        {actions.map((action) => (
          <Button key={action.label} look="link" size="small" {...action} />
        ))}
      </View>
    </View>
  );
}
