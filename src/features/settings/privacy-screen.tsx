import { View } from 'react-native';

import { IconTile, type IconName } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { Card } from '@/components/layout/card';
import { PageTitle } from '@/components/layout/page-title';
import { BackButton } from '@/components/screens/leaving';
import { Screen } from '@/components/screens/screen';
import { NEVER_SENT, SENT_RECORDS } from '@/domain/wording/draft';
import { AI_PROVIDER } from '@/state/ai';

type DataFlow = {
  icon: IconName;
  title: string;
  text: string;
  list?: { title: string; detail: string }[];
  footnote?: string;
};

const DATA_FLOWS: DataFlow[] = [
  {
    icon: 'share',
    title: 'A backup, when you export one',
    text: 'The file holds all your records, unencrypted, and goes only where you send it. Your records are left out when the phone backs itself up.',
  },
  {
    icon: 'zap',
    title: 'An AI draft or summary, when you ask',
    text: `Up to 12 weeks of the records below go through our server to ${AI_PROVIDER}. Our server keeps none of them. The provider may keep them for a time to check for abuse.`,
    list: Object.values(SENT_RECORDS),
    footnote: NEVER_SENT,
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
    {DATA_FLOWS.map(({ icon, title, text, list, footnote }) => (
      <Card key={title}>
        <View className="flex-row items-center gap-3">
          <IconTile name={icon} />
          <Text role="heading" aria-level={2} variant="heading" className="flex-1">
            {title}
          </Text>
        </View>
        <Text tone="quiet">{text}</Text>
        {list?.map((item) => (
          <View key={item.title} accessible>
            <Text variant="control">{item.title}</Text>
            <Text variant="detail">{item.detail}</Text>
          </View>
        ))}
        {footnote && <Text tone="quiet">{footnote}</Text>}
      </Card>
    ))}
    <Notice
      icon="bell"
      message="The review reminder stays on this phone. It holds none of your records and uses no push service."
    />
  </Screen>
);
