import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Dot } from '@/components/display/area-name';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { Card, Divider } from '@/components/layout/card';
import { dayText, weekdayText } from '@/domain/format/days';
import { amountText } from '@/domain/format/numbers';
import { lastVerdict } from '@/domain/history/past-reviews';
import { findArea, type Records } from '@/domain/model/records';
import { saveOutcome } from '@/domain/week/entries';
import { isLate, notesIn } from '@/domain/week/totals';

import { dispatch } from '../common/dispatch';
import { OutcomeCard } from './outcome-card';

/** A value entered on Monday is often meant for the week just ended. */
function LateOutcome({ records: { goal, open } }: { records: Records }) {
  const late = open.outcomeEntries.find((entry) => !entry.formerMeasure && isLate(open, entry));
  if (!late) return null;
  const { id, value, date } = late;
  return (
    <Notice
      tone="warning"
      icon="corner-down-right"
      message={`${amountText(value, goal.measureUnit)} on ${dayText(date)} is after this week, so it is not part of this review.`}
      actions={[
        {
          label: `Date it ${dayText(open.endDate)}`,
          onPress: () => dispatch(saveOutcome, { id, value, date: open.endDate }),
        },
      ]}
    />
  );
}

function ContextCard({ records }: { records: Records }) {
  const actions = records.areas.flatMap((area) => {
    const action = lastVerdict(records, area.id)?.action;
    return action ? { area, action } : [];
  });
  const notes = notesIn(records.open);

  return (
    <Card>
      {actions.length > 0 && (
        <>
          <Text variant="eyebrow">Last review, you planned to</Text>
          {actions.map(({ area, action }) => (
            <View key={area.id} className="flex-row gap-2">
              <View className="pt-1.5">
                <Dot colour={area.colour} />
              </View>
              <View className="flex-1">
                <Text>{action}</Text>
                <Text variant="detail">{area.name}</Text>
              </View>
            </View>
          ))}
          <Divider />
        </>
      )}
      <Text variant="eyebrow">What changed</Text>
      {notes.map(({ id, date, areaId, text }) => (
        <View key={id}>
          <Text>{text}</Text>
          <Text variant="detail">
            {[weekdayText(date), findArea(records, areaId)?.name].filter(Boolean).join(' · ')}
          </Text>
        </View>
      ))}
      {notes.length === 0 && <Text tone="quiet">You noted no changes this week.</Text>}
      <Button
        variant="chip"
        size="small"
        icon="edit-3"
        label="Add change note"
        onPress={() => router.navigate({ pathname: '/note', params: { within: 'review' } })}
      />
    </Card>
  );
}

export const OutcomeStep = ({ records }: { records: Records }) => (
  <>
    <OutcomeCard records={records} />
    <LateOutcome records={records} />
    <ContextCard records={records} />
  </>
);
