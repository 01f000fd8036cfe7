import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Disclosure } from '@/components/controls/disclosure';
import { IconText } from '@/components/display/icon-text';
import { Text } from '@/components/display/text';
import { Prompt } from '@/components/feedback/prompt';
import { AfterPaint } from '@/components/layout/after-paint';
import { Card, Divider } from '@/components/layout/card';
import { showMessage } from '@/components/overlays/messages';
import { confirm } from '@/components/overlays/questions';
import { dayText, spanText, weekdayText } from '@/domain/format/days';
import { amountText } from '@/domain/format/numbers';
import { isolateRtl, listText } from '@/domain/format/text';
import { lastAction } from '@/domain/history/actions';
import type { Day, Span } from '@/domain/model/calendar';
import { findArea, type Records } from '@/domain/model/records';
import { progressOf } from '@/domain/review/progress';
import { otherWeeksToReview, startReview } from '@/domain/review/start';
import { saveOutcome } from '@/domain/week/entries';
import { measureOf, outcomeJustAfter } from '@/domain/week/outcome';
import { useToday } from '@/state/store';

import { ActionCheckbox } from '../common/action-checkbox';
import { dispatch } from '../common/dispatch';
import { OutcomeCard } from './outcome-card';

/** A value entered on Monday is often meant for the week just ended. */
function LateOutcome({ records }: { records: Records }) {
  const { goal, open } = records;
  const late = outcomeJustAfter(records);
  if (!late) return null;
  const { id, value, date } = late;
  const dateIt = (day: Day) => dispatch(saveOutcome, { id, value, date: day });
  const moveBack = () =>
    dateIt(open.endDate) &&
    showMessage(`Moved to ${dayText(open.endDate)}.`, { label: 'Undo', onPress: () => dateIt(date) });
  return (
    <Prompt
      message={`You recorded ${amountText(value, measureOf(goal, open).measureUnit)} on ${dayText(date)}. Was that for this week?`}
      label={`Date it ${dayText(open.endDate)}`}
      onPress={moveBack}
    />
  );
}

async function reviewInstead(records: Records, week: Span) {
  const names = progressOf(records).joining.map(({ name }) => isolateRtl(name));
  const question = {
    title: 'Leave this plan?',
    message: `Your answers and hours are kept, but ${listText(names)} will come off it.`,
    dismiss: 'Stay here',
  };
  if (names.length === 0 || (await confirm(question, { label: `Review ${spanText(week)}` })))
    dispatch(startReview, week.startDate);
}

function OtherWeeks({ records }: { records: Records }) {
  const today = useToday();
  const weeks = otherWeeksToReview(records, today);
  if (weeks.length === 0) return null;
  return (
    <View className="-my-2 px-1">
      <Disclosure summary={<IconText icon="calendar">Review another week instead</IconText>}>
        <View className="flex-row flex-wrap gap-2 pb-2">
          {weeks.map((week) => (
            <Button
              key={week.id}
              variant="chip"
              size="small"
              label={spanText(week, today)}
              onPress={() => reviewInstead(records, week)}
            />
          ))}
        </View>
      </Disclosure>
    </View>
  );
}

function ContextCard({ records }: { records: Records }) {
  const actions = records.areas.flatMap((area) => {
    const action = lastAction(records, area);
    return action ? { area, action } : [];
  });
  const notes = records.open.changeNotes;

  return (
    <Card>
      {actions.length > 0 && (
        <>
          <Text variant="eyebrow">Tick what you did</Text>
          {actions.map(({ area, action }) => (
            <ActionCheckbox key={area.id} verdict={action} detail={area.name} />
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
    <OtherWeeks key={records.open.id} records={records} />
    <OutcomeCard records={records} />
    <LateOutcome records={records} />
    <AfterPaint>
      <ContextCard records={records} />
    </AfterPaint>
  </>
);
