import { router } from 'expo-router';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/button';
import { RadioGroup } from '@/components/controls/radio-group';
import { IconText } from '@/components/display/icon-text';
import { Text } from '@/components/display/text';
import { CHECK_WORDS } from '@/domain/format/labels';
import { lastVerdict } from '@/domain/history/past-reviews';
import { CHECKS } from '@/domain/model/options';
import type { Records } from '@/domain/model/records';
import { answerArea } from '@/domain/review/answering';
import { answersOf } from '@/domain/review/answers';

import { dispatch } from '../common/dispatch';
import { AnswerCard } from './answer-card';
import { AreaNotes } from './area-notes';

const OPTIONS = CHECKS.map((value) => ({ value, label: CHECK_WORDS[value] }));

export const CheckStep = ({ records }: { records: Records }) =>
  answersOf(records).map((answer) => {
    const { area, hypothesis } = answer;
    const { id, name, colour } = area;
    const last = lastVerdict(records, id);
    return (
      <AnswerCard key={id} answer={answer} fields={['hypothesisCheck']}>
        <View className="flex-row items-center">
          <View className="flex-1 border-l-[3px] pl-2.5" style={{ borderColor: colour }}>
            <Text tone={hypothesis ? 'ink' : 'quiet'}>
              {hypothesis || 'No guess written. Did this help as you hoped?'}
            </Text>
          </View>
          <View className="-my-2.5 -mr-2.5">
            <IconButton
              variant="link"
              tone="quiet"
              icon="edit-2"
              label={`Reword the guess for ${name}`}
              onPress={() => router.navigate({ pathname: '/area', params: { id, within: 'review' } })}
            />
          </View>
        </View>
        {area.hypothesis !== hypothesis && !!area.hypothesis && (
          <IconText icon="corner-down-right">{`From now on: ${area.hypothesis}`}</IconText>
        )}
        <AreaNotes week={records.open} areaId={id} />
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
