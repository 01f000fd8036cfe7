import { router } from 'expo-router';
import { Image, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { LinkRow } from '@/components/controls/list-row';
import type { IconName } from '@/components/display/icon';
import { IconText } from '@/components/display/icon-text';
import { Text } from '@/components/display/text';
import { RowCard } from '@/components/layout/card';
import { SectionTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/screens/screen';
import { useIsCompact } from '@/components/theme/widths';
import { ROLE_TEMPLATES, type RoleId } from '@/domain/goal/templates';

import { restoreFromFile } from '../backup/flows';

const ROLE_ICONS: Record<RoleId, IconName> = {
  sales: 'phone-call',
  engineering: 'code',
  founder: 'flag',
  marketing: 'volume-2',
  freelancer: 'briefcase',
};

export function WelcomeScreen() {
  return (
    <Screen>
      <View className="gap-3 px-1 pt-2">
        <View className="flex-row flex-wrap items-center gap-2.5 pb-3">
          <Image
            aria-hidden
            alt=""
            source={require('../../../assets/badge.png')}
            style={{ width: 40, height: 40 }}
          />
          <Text variant="figure">Weekvane</Text>
        </View>
        <Text role="heading" aria-level={1} variant={useIsCompact() ? 'figure' : 'hero'}>
          {'Find what works.\nStop the rest.'}
        </Text>
        <Text tone="quiet">
          One goal, a few focus areas, and a short review each week that moves your hours.
        </Text>
      </View>
      <SectionTitle>Start from your role</SectionTitle>
      <RowCard>
        {ROLE_TEMPLATES.map(({ id, role, goal }) => (
          <LinkRow
            key={id}
            icon={ROLE_ICONS[id]}
            label={role}
            detail={goal.title}
            onPress={() => router.navigate({ pathname: '/setup', params: { role: id } })}
          />
        ))}
      </RowCard>
      <Button
        variant="outline"
        icon="edit-3"
        label="Write your own"
        onPress={() => router.navigate('/setup')}
      />
      <View className="items-center pt-1">
        <IconText icon="lock">No account. Your records stay on this phone.</IconText>
        <Button variant="link" size="small" label="Restore a backup" onPress={restoreFromFile} />
      </View>
    </Screen>
  );
}
