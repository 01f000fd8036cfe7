import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { AfterPaint, CARDS_IN_VIEW } from '@/components/layout/after-paint';
import { timeText } from '@/domain/format/durations';
import { pastReviews } from '@/domain/history/past-reviews';
import type { Records } from '@/domain/model/records';
import { TEST_CAP_MINUTES } from '@/domain/plan/allocation';
import { answersOf } from '@/domain/review/answers';
import { hintFor, takeHints, untakenHints } from '@/domain/review/hints';

import { dispatchDecision } from '../common/dispatch';
import { DecideCard } from './decide-card';

export function DecideStep({ records }: { records: Records }) {
  const answers = answersOf(records);
  const isAllDecided = untakenHints(records).length === 0;
  return (
    <>
      {pastReviews(records.closed).length === 0 && (
        <Text
          variant="detail"
          className="-mt-2 px-1"
        >{`Stop frees an area’s time. Test caps it at ${timeText(TEST_CAP_MINUTES)}. Grow takes what is freed.`}</Text>
      )}
      {/* It stays once used, so that the cards do not jump under the finger. */}
      {answers.some((answer) => hintFor(records, answer)) && (
        <Button
          variant="outline"
          size="small"
          icon={isAllDecided ? 'check' : 'compass'}
          label={isAllDecided ? 'All decided' : 'Take all hints'}
          disabled={isAllDecided}
          onPress={() => dispatchDecision(takeHints, undefined)}
        />
      )}
      {answers.map((answer, place) => (
        <AfterPaint key={answer.area.id} when={place >= CARDS_IN_VIEW}>
          <DecideCard records={records} answer={answer} />
        </AfterPaint>
      ))}
    </>
  );
}
