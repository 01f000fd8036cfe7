import { clsx } from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';

import { loggedShares } from '@/components/charts/bars';
import { TimeRing } from '@/components/charts/time-ring';
import { Button } from '@/components/controls/button';
import { tapHaptic } from '@/components/controls/haptics';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { Grid } from '@/components/layout/grid';
import { useIsCompact, useTextWidth } from '@/components/theme/widths';
import { reopenableWeek } from '@/domain/confirm/reopen';
import { isBehindPace, paceOf } from '@/domain/history/pace';
import type { Day } from '@/domain/model/calendar';
import type { Records } from '@/domain/model/records';
import { countOneMore, isLocked } from '@/domain/week/entries';
import { latestOutcome } from '@/domain/week/latest-outcome';
import { currentWeek } from '@/domain/week/open-weeks';
import { isWeeklyCount } from '@/domain/week/outcome';
import { totalPlanned, weekTime } from '@/domain/week/totals';
import { latestOutcomeText } from '@/domain/wording/outcome';
import { paceText } from '@/domain/wording/pace';
import { readClock } from '@/state/store';

import { dispatch } from '../common/dispatch';
import { OutcomeBadge } from '../common/outcome-badge';
import { confirmReopen } from '../common/reopen';
import { TargetNotice } from '../common/target-notice';

const RECORD_BUTTONS = [
  { icon: 'activity', label: 'Outcome', spoken: 'Record outcome', path: '/outcome' },
  { icon: 'edit-3', label: 'Note', spoken: 'Add change note', path: '/note' },
  { icon: 'calendar', label: 'Fill in', spoken: 'Fill in the week', path: '/fill-in' },
] as const;

function RecordButtons() {
  const hasRoomForIcons = useTextWidth() >= 290;
  return (
    <Grid cellWidth={80}>
      {RECORD_BUTTONS.map(({ icon, label, spoken, path }) => (
        <Button
          key={path}
          grow
          variant="chip"
          size="compact"
          icon={hasRoomForIcons ? icon : undefined}
          label={label}
          aria-label={spoken}
          onPress={() => router.navigate(path)}
        />
      ))}
    </Grid>
  );
}

async function addOne(records: Records) {
  const { today } = readClock();
  if (
    isLocked(records, 'outcomeEntries', today, today) &&
    reopenableWeek(records, today) &&
    !(await confirmReopen())
  )
    return;
  if (dispatch(countOneMore, undefined, 'record_outcome')) tapHaptic();
}

export function GoalCard({ records, today }: { records: Records; today: Day }) {
  const { goal } = records;
  const isCompact = useIsCompact();
  const week = currentWeek(records, today);
  const latest = latestOutcome(records, today);
  const { reading } = latest;
  const pace = paceOf(records, today);
  const paceLine =
    pace && pace.kind !== 'reached' && paceText(goal, pace, !goal.lowerIsBetter && !!latest.entry);
  const line = goal.resetsWeekly && latest.isTargetReached ? 'Target reached this week.' : paceLine;
  return (
    <>
      <Card isDense>
        <View className={clsx('items-center gap-3', !isCompact && 'flex-row')}>
          <TimeRing
            shares={loggedShares(weekTime(records, week))}
            plannedMin={totalPlanned(week.allocations)}
          />
          <View className={clsx('gap-1', isCompact ? 'w-full' : 'flex-1')}>
            <Text variant="heading">{goal.title}</Text>
            <View className="flex-row items-center justify-between gap-2">
              <View className="shrink" aria-live="polite">
                <OutcomeBadge
                  goal={goal}
                  change={reading?.change}
                  isNeutral={reading && isBehindPace(pace, reading)}
                  label={latestOutcomeText(goal, latest)}
                />
              </View>
              {isWeeklyCount(goal, latest.entry?.value) && (
                <Button
                  variant="tonal"
                  size="small"
                  label="+1"
                  aria-label={`+1 to ${goal.measureName}`}
                  onPress={() => addOne(records)}
                />
              )}
            </View>
            {!!line && <Text variant="detail">{line}</Text>}
          </View>
        </View>
        <RecordButtons />
      </Card>
      <TargetNotice goal={goal} pace={pace} />
    </>
  );
}
