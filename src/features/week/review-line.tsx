import { Notice } from '@/components/feedback/notice';
import { Prompt } from '@/components/feedback/prompt';
import { fullDayText } from '@/domain/format/days';
import type { Day } from '@/domain/model/calendar';
import type { Records } from '@/domain/model/records';
import { hasAnswers, weekToReview } from '@/domain/review/start';
import { isFarAhead } from '@/domain/week/dates';
import { isDue } from '@/domain/week/review-day';
import { reviewLineText } from '@/domain/wording/week';

import { openReview } from '../common/open-review';
import { goBackToToday } from '../common/reopen';

/** Always offers the review, and stands out once one is waiting. A calendar that has run ahead offers the way back. */
export function ReviewLine({ records, today }: { records: Records; today: Day }) {
  const week = weekToReview(records, today);
  const isStarted = hasAnswers(week) || (week.review?.progress?.step ?? 'outcome') !== 'outcome';
  return (
    <>
      {isFarAhead(week, today) && (
        <Notice
          tone="warning"
          icon="calendar"
          message={`This week starts on ${fullDayText(week.startDate)}, but today is ${fullDayText(today)}.`}
          actions={[{ label: 'Back to today', onPress: goBackToToday }]}
        />
      )}
      <Prompt
        isQuiet={!isStarted && !isDue(records.goal, week, today)}
        message={isFarAhead(week, today) ? undefined : reviewLineText(records, week, today)}
        label={isStarted ? 'Continue review' : 'Start review'}
        iconAfter="arrow-right"
        onPress={openReview}
      />
    </>
  );
}
