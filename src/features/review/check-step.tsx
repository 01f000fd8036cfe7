import { View } from 'react-native';

import { Choices } from '@/components/controls/radio-group';
import { Words } from '@/components/display/text';
import { CHECK_WORDS } from '@/domain/format/labels';
import { lastVerdict } from '@/domain/history/past-reviews';
import { CHECKS } from '@/domain/model/entities';
import type { Records } from '@/domain/model/records';
import { answerArea, answersOf } from '@/domain/review/answers';

import { attempt } from '../common/dispatch';
import { AnswerCard } from './answer-card';

const OPTIONS = CHECKS.map((value) => ({ value, label: CHECK_WORDS[value] }));

export const CheckStep = ({ records }: { records: Records }) =>
  answersOf(records).map((answer) => {
    const { id, name, colour, hypothesis } = answer.area;
    const last = lastVerdict(records, id);
    return (
      <AnswerCard key={id} answer={answer} fields={['hypothesisCheck']}>
        <View className="border-l-[3px] pl-2.5" style={{ borderColor: colour }}>
          <Words tone={hypothesis ? 'ink' : 'quiet'}>
            {hypothesis || 'No guess written. Did this help as you hoped?'}
          </Words>
        </View>
        <Choices
          label={`Guess for ${name}`}
          options={OPTIONS}
          cellWidth={76}
          value={answer.hypothesisCheck}
          onChange={(hypothesisCheck) => attempt(answerArea, { areaId: id, hypothesisCheck })}
        />
        {last && <Words kind="detail">{`Last review: ${CHECK_WORDS[last.hypothesisCheck]}`}</Words>}
      </AnswerCard>
    );
  });
