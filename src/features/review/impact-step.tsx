import { StepSlider } from '@/components/controls/step-slider';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { timeText } from '@/domain/format/durations';
import { IMPACT_WORDS } from '@/domain/format/labels';
import type { FocusArea, Impact } from '@/domain/model/entities';
import { IMPACTS } from '@/domain/model/options';
import type { Records } from '@/domain/model/records';
import { answerArea } from '@/domain/review/answering';
import { answersOf } from '@/domain/review/answers';
import { loggedIn } from '@/domain/week/totals';

import { dispatch } from '../common/dispatch';
import { AnswerCard } from './answer-card';
import { AreaNotes } from './area-notes';

const OPTIONS = IMPACTS.map((value) => ({
  value,
  label: String(value),
  spoken: `${value}, ${IMPACT_WORDS[value]}`,
}));

const ratingText = (impact: Impact | undefined) => (impact ? IMPACT_WORDS[impact] : 'Not rated');

const Rating = ({ area, impact }: { area: FocusArea; impact?: Impact }) => (
  <StepSlider
    label={`Impact of ${area.name}`}
    options={OPTIONS}
    value={impact}
    colour={area.colour}
    onChange={(rated) => dispatch(answerArea, { areaId: area.id, impact: rated })}
  />
);

export const ImpactStep = ({ records }: { records: Records }) =>
  answersOf(records).map((answer) => (
    <AnswerCard
      key={answer.area.id}
      answer={answer}
      fields={['impact']}
      beside={
        <>
          <Text variant="detail">{timeText(loggedIn(records.open, answer.area))}</Text>
          <Badge label={ratingText(answer.impact)} />
        </>
      }
    >
      <AreaNotes week={records.open} areaId={answer.area.id} />
      <Rating area={answer.area} impact={answer.impact} />
    </AnswerCard>
  ));
