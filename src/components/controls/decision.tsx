import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DECISION_WORDS } from '@/domain/format/labels';
import type { Decision } from '@/domain/model/entities';
import { DECISIONS } from '@/domain/model/options';

import { Badge } from '../display/badge';
import { Icon, TONE_BACKGROUNDS, type IconName } from '../display/icon';
import { RadioGroup, type RadioGroupProps } from './radio-group';

const ICONS: Record<Decision, IconName> = {
  stop: 'x-circle',
  keep: 'check',
  test: 'search',
  grow: 'trending-up',
};

const appearanceOf = (decision: Decision) => ({
  label: DECISION_WORDS[decision],
  icon: ICONS[decision],
  tone: decision,
});

const OPTIONS = DECISIONS.map((value) => ({ value, ...appearanceOf(value) }));

export const DecisionBadge = ({ decision }: { decision: Decision }) => <Badge {...appearanceOf(decision)} />;

export const DecisionPicker = (props: Pick<RadioGroupProps<Decision>, 'label' | 'value' | 'onChange'>) => (
  <RadioGroup options={OPTIONS} cellWidth={72} {...props} />
);

const CELL = 'h-7 flex-1 rounded-tile';

/** A decision's icon in an equal share of its row. With no decision it is an outline around `children`. */
export const DecisionCell = ({ decision, children }: { decision?: Decision; children?: ReactNode }) =>
  decision ? (
    <Icon
      name={ICONS[decision]}
      tone={decision}
      size={14}
      className={clsx(CELL, 'overflow-hidden text-center leading-[28px]', TONE_BACKGROUNDS[decision])}
    />
  ) : (
    <View
      className={clsx(
        CELL,
        'items-center justify-center border border-dashed',
        children ? 'border-quiet' : 'border-line',
      )}
    >
      {children}
    </View>
  );

/** A run of decisions as icons. `label` says the same in words. */
export const DecisionStrip = ({
  decisions,
  label,
}: {
  decisions: (Decision | undefined)[];
  label: string;
}) => (
  <View accessible role="img" aria-label={label} className="flex-row gap-0.5">
    {decisions.map((decision, place) => (
      <DecisionCell key={place} decision={decision} />
    ))}
  </View>
);
