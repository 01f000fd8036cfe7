import type { ReactNode } from 'react';

import { AreaName } from '@/components/display/area-name';
import { Badge } from '@/components/display/badge';
import { Notice } from '@/components/feedback/notice';
import { Card } from '@/components/layout/card';
import { CHECK_WORDS, DECISION_WORDS } from '@/domain/format/labels';
import type { ReviewArea, Verdict } from '@/domain/model/entities';
import type { Answer } from '@/domain/review/answers';
import { takeSuggestion } from '@/domain/review/draft';

import { dispatchDecision } from '../common/dispatch';

const inWords = ({
  impact,
  hypothesisCheck,
  decision,
  action,
  reason,
}: ReviewArea): Record<keyof Verdict, string> => ({
  impact: `impact ${impact}`,
  hypothesisCheck: CHECK_WORDS[hypothesisCheck],
  decision: [DECISION_WORDS[decision], reason].filter(Boolean).join('. '),
  action: `“${action}”`,
});

type Props = { answer: Answer; fields: (keyof Verdict)[]; beside?: ReactNode; children: ReactNode };

/** One area's question. It marks what the draft filled in, and offers what the draft would have said otherwise. */
export function AnswerCard({
  answer: { area, own, suggestion, aiSuggested, decision },
  fields,
  beside,
  children,
}: Props) {
  const isDrafted = fields.map((field) => suggestion !== undefined && own[field] === undefined);
  // After an edit elsewhere on the area, the mark stays for as long as this step's main answer is the draft's.
  const isMarked = aiSuggested ? isDrafted.includes(true) : isDrafted[0];
  return (
    <Card role="group" aria-label={area.name}>
      <AreaName area={area}>
        {isMarked ? <Badge tone="clay" icon="zap" label="Suggested" /> : beside}
      </AreaName>
      {children}
      {suggestion &&
        fields
          .filter(
            (field) => own[field] !== undefined && suggestion[field] && own[field] !== suggestion[field],
          )
          // A drafted action is offered only under the decision that it was written for.
          .filter((field) => field !== 'action' || decision === suggestion.decision)
          .map((field) => (
            <Notice
              key={field}
              tone="clay"
              icon="zap"
              message={`The draft says ${inWords(suggestion)[field]}`}
              actions={[
                { label: 'Use', onPress: () => dispatchDecision(takeSuggestion, { areaId: area.id, field }) },
              ]}
            />
          ))}
    </Card>
  );
}
