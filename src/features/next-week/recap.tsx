import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button, Spinner } from '@/components/controls/button';
import { DecisionBadge } from '@/components/controls/decision';
import { successHaptic } from '@/components/controls/haptics';
import { AreaName } from '@/components/display/area-name';
import { Badge } from '@/components/display/badge';
import { IconTile } from '@/components/display/icon';
import { FadeIn } from '@/components/display/motion';
import { Text } from '@/components/display/text';
import { Card, Divider } from '@/components/layout/card';
import { PageTitle } from '@/components/layout/page-title';
import { Screen } from '@/components/screens/screen';
import { useIsCompact } from '@/components/theme/widths';
import { dayText, spanText } from '@/domain/format/days';
import { timeText } from '@/domain/format/durations';
import { paceOf } from '@/domain/history/pace';
import { recapOf, type Recap, type RecapRow } from '@/domain/history/recap';
import type { Records } from '@/domain/model/records';
import { hasCurrentMeasure, measureOf, readOutcome } from '@/domain/week/outcome';
import { totalPlanned, weekTime } from '@/domain/week/totals';
import { movementText } from '@/domain/wording/outcome';
import { leftText } from '@/domain/wording/pace';
import { recapTitle } from '@/domain/wording/plan';
import { useApp, useToday } from '@/state/store';

import { reopen } from '../common/reopen';
import { TargetNotice } from '../common/target-notice';
import { useRecords } from '../common/use-records';
import { PlanBar } from '../plan/plan-bar';
import { NextReviewCard } from '../reminder/next-review-card';

const AreaChange = ({ area, verdict, beforeMin, afterMin }: RecapRow) => (
  <View role="group" aria-label={area.name} className="gap-0.5">
    <AreaName area={area}>
      {verdict ? <DecisionBadge decision={verdict.decision} /> : <Badge label="New" />}
      <Text variant="detail">
        {beforeMin !== afterMin && `${timeText(beforeMin)} → `}
        <Text variant="amount">{timeText(afterMin)}</Text>
      </Text>
    </AreaName>
    {!!verdict?.action && (
      <Text variant="detail" className="pl-[18px]">
        {verdict.action}
      </Text>
    )}
  </View>
);

function Summary({ records, recap }: { records: Records; recap: Recap }) {
  const { goal } = records;
  const { reviewed, planned, rows } = recap;
  const today = useToday();
  const pace = hasCurrentMeasure(goal, reviewed) ? paceOf(records, today) : undefined;
  const isAtTarget = pace?.kind === 'reached';
  const lead = [
    movementText(readOutcome(records, reviewed), measureOf(goal, reviewed).measureUnit),
    pace?.kind === 'running' && leftText(goal, pace.left),
  ];
  const wholeMin = Math.max(...[reviewed, planned].map((week) => totalPlanned(week.allocations)));
  useEffect(successHaptic, []);

  return (
    <FadeIn style={{ gap: 12 }}>
      <View className="items-center gap-4 pb-2 pt-8">
        <IconTile isRound name={isAtTarget ? 'award' : 'check'} tone={isAtTarget ? 'success' : 'clay'} />
        <PageTitle
          isCentred
          eyebrow={`Review ${recap.number} · ${spanText(reviewed, today)}`}
          title={recapTitle(recap)}
          lead={lead.filter(Boolean).join(' ')}
        />
      </View>
      <TargetNotice goal={goal} pace={pace} />
      <Card>
        <PlanBar label="Before" rows={weekTime(records, reviewed)} wholeMin={wholeMin} />
        <PlanBar
          label={`From ${dayText(planned.startDate)}`}
          rows={weekTime(records, planned)}
          wholeMin={wholeMin}
        />
        <Divider />
        {rows.map((row) => (
          <AreaChange key={row.area.id} {...row} />
        ))}
      </Card>
      <NextReviewCard />
    </FadeIn>
  );
}

/** What the review changed. It waits until the review is stored, so that it never reports one that a restart would lose. */
export function RecapStep() {
  const records = useRecords();
  const hasUnsaved = useApp((state) => state.hasUnsaved);
  const hasFailed = useApp((state) => state.saveFailure !== undefined);
  const [isStored, setStored] = useState(false);
  if (!isStored && !hasUnsaved) setStored(true);
  const recap = recapOf(records);
  const isCompact = useIsCompact();

  const footer = (
    <View className={clsx('gap-2', !isCompact && 'flex-row')}>
      <Button variant="outline" label="Reopen" onPress={reopen} />
      <Button grow={!isCompact} label={isStored ? 'Done' : 'Close'} onPress={() => router.dismissTo('/')} />
    </View>
  );
  return (
    <Screen footer={(isStored || hasFailed) && footer}>
      {isStored && recap && <Summary records={records} recap={recap} />}
      {!isStored && hasFailed && (
        <PageTitle
          title="Your review is not saved yet"
          lead="It is kept while Weekvane stays open. Save again, or export a backup that holds it."
        />
      )}
      {!isStored && !hasFailed && (
        <View className="pt-16">
          <Spinner tone="quiet" />
        </View>
      )}
    </Screen>
  );
}
