import { View } from 'react-native';

import { RadioGroup } from '@/components/controls/radio-group';
import { RangeSlider } from '@/components/controls/range-slider';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { timeText } from '@/domain/format/durations';
import { IMPACT_WORDS } from '@/domain/format/labels';
import { IMPACTS, type FocusArea, type Impact } from '@/domain/model/entities';
import type { Records } from '@/domain/model/records';
import { answerArea, answersOf } from '@/domain/review/answers';
import { areaTime } from '@/domain/week/totals';

import { dispatch } from '../common/dispatch';
import { AnswerCard } from './answer-card';

const OPTIONS = IMPACTS.map((value) => ({
  value,
  label: String(value),
  spoken: `${value}, ${IMPACT_WORDS[value]}`,
}));
const RANGE = { min: 1, max: 5, step: 1 };

const ratingText = (impact: Impact | undefined) => (impact ? IMPACT_WORDS[impact] : 'Not rated');

function Rating({ area, impact }: { area: FocusArea; impact?: Impact }) {
  const label = `Impact of ${area.name}`;
  const rate = (value: number) => dispatch(answerArea, { areaId: area.id, impact: IMPACTS[value - 1] });
  return (
    <View className="-mt-2">
      <View className="flex-row px-[6%]">
        <RangeSlider
          label={label}
          value={impact}
          spokenValue={ratingText(impact)}
          range={RANGE}
          colour={area.colour}
          onChange={rate}
        />
      </View>
      <RadioGroup label={label} options={OPTIONS} cellWidth={24} value={impact} onChange={rate} />
    </View>
  );
}

export const ImpactStep = ({ records }: { records: Records }) =>
  answersOf(records).map((answer) => (
    <AnswerCard
      key={answer.area.id}
      answer={answer}
      fields={['impact']}
      beside={
        <>
          <Text variant="detail">{timeText(areaTime(records.open, answer.area).loggedMin)}</Text>
          <Badge label={ratingText(answer.impact)} />
        </>
      }
    >
      <Rating area={answer.area} impact={answer.impact} />
    </AnswerCard>
  ));
