import { View } from 'react-native';

import { IconTile, type IconName } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { PageTitle } from '@/components/layout/page-title';
import { BackButton } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { AI_PROVIDER } from '@/state/ai';

const DATA_FLOWS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'share',
    title: 'A backup, when you export one',
    text: 'The file holds all your records, unencrypted, and goes only where you send it. Your phone’s own backup does not hold them.',
  },
  {
    icon: 'zap',
    title: 'An AI draft, when you ask for one',
    text: `Up to 12 weeks of outcomes, time per area, focus areas and guesses, change notes, impact ratings and past decisions go through our server to ${AI_PROVIDER}. Your goal’s title and the notes on your logs do not. Our server keeps only a count of requests; the provider may keep them for a time under its own terms.`,
  },
  {
    icon: 'bar-chart',
    title: 'Analytics, if you turn them on',
    text: 'The name of a screen, the kind of action and a random id for this install. Never a name, a note or a value.',
  },
  {
    icon: 'credit-card',
    title: 'A subscription check',
    text: 'Weekvane asks your phone’s store whether you subscribe. The store handles payment, and gets none of your records.',
  },
];

export const PrivacyScreen = () => (
  <Screen header={<BackButton />}>
    <PageTitle
      eyebrow="Privacy"
      title="What leaves this phone"
      lead="There is no account, no cloud sync, no ads and no ad tracking. This is the whole list."
    />
    {DATA_FLOWS.map(({ icon, title, text }) => (
      <Card key={title}>
        <View className="flex-row items-center gap-3">
          <IconTile name={icon} />
          <Text role="heading" aria-level={2} variant="heading" className="flex-1">
            {title}
          </Text>
        </View>
        <Text tone="quiet">{text}</Text>
      </Card>
    ))}
  </Screen>
);
