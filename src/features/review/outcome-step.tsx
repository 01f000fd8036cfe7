import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Dot } from '@/components/display/area-name';
import { Words } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { Card, Rule } from '@/components/layout/card';
import { dayText, weekdayText } from '@/domain/format/days';
import { amountText } from '@/domain/format/numbers';
import { lastVerdict } from '@/domain/history/past-reviews';
import { findArea, type Records } from '@/domain/model/records';
import { saveOutcome } from '@/domain/week/entries';
import { isLate, notesIn } from '@/domain/week/totals';

import { attempt } from '../common/dispatch';
import { OutcomeCard } from './outcome-card';

/** A value entered on Monday is often meant for the week just ended. */
function LateOutcome({ records: { goal, open } }: { records: Records }) {
  const late = open.outcomeEntries.find((entry) => !entry.formerMeasure && isLate(open, entry));
  if (!late) return null;
  const { id, value, date } = late;
  return (
    <Notice
      tone="test"
      icon="corner-down-right"
      message={`${amountText(value, goal.measureUnit)} on ${dayText(date)} is after this week, so it is not part of this review.`}
      actions={[
        {
          label: `Date it ${dayText(open.endDate)}`,
          onPress: () => attempt(saveOutcome, { id, value, date: open.endDate }),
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
          <Words kind="eyebrow">Last review, you planned to</Words>
          {actions.map(({ area, action }) => (
            <View key={area.id} className="flex-row gap-2">
              <View className="pt-1.5">
                <Dot colour={area.colour} />
              </View>
              <View className="flex-1">
                <Words>{action}</Words>
                <Words kind="detail">{area.name}</Words>
              </View>
            </View>
          ))}
          <Rule />
        </>
      )}
      <Words kind="eyebrow">What changed</Words>
      {notes.map(({ id, date, areaId, text }) => (
        <View key={id}>
          <Words>{text}</Words>
          <Words kind="detail">
            {[weekdayText(date), findArea(records, areaId)?.name].filter(Boolean).join(' · ')}
          </Words>
        </View>
      ))}
      {notes.length === 0 && <Words tone="quiet">You noted no changes this week.</Words>}
      <Button
        look="chip"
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
