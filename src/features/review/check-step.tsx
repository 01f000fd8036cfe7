import { View } from 'react-native';

import { RadioGroup } from '@/components/controls/radio-group';
import { Text } from '@/components/display/text';
import { CHECK_WORDS } from '@/domain/format/labels';
import { lastVerdict } from '@/domain/history/past-reviews';
import { CHECKS } from '@/domain/model/entities';
import type { Records } from '@/domain/model/records';
import { answerArea, answersOf } from '@/domain/review/answers';

import { dispatch } from '../common/dispatch';
import { AnswerCard } from './answer-card';

const OPTIONS = CHECKS.map((value) => ({ value, label: CHECK_WORDS[value] }));

export const CheckStep = ({ records }: { records: Records }) =>
  answersOf(records).map((answer) => {
    const { id, name, colour, hypothesis } = answer.area;
    const last = lastVerdict(records, id);
    return (
      <AnswerCard key={id} answer={answer} fields={['hypothesisCheck']}>
        <View className="border-l-[3px] pl-2.5" style={{ borderColor: colour }}>
          <Text tone={hypothesis ? 'ink' : 'quiet'}>
            {hypothesis || 'No guess written. Did this help as you hoped?'}
          </Text>
        </View>
        <RadioGroup
          label={`Guess for ${name}`}
          options={OPTIONS}
          cellWidth={76}
          value={answer.hypothesisCheck}
          onChange={(hypothesisCheck) => dispatch(answerArea, { areaId: id, hypothesisCheck })}
        />
        {last && <Text variant="detail">{`Last review: ${CHECK_WORDS[last.hypothesisCheck]}`}</Text>}
      </AnswerCard>
    );
  });
