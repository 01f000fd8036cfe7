import { clsx } from 'clsx';
import { View } from 'react-native';

import { DECISION_WORDS } from '@/domain/format/labels';
import { DECISIONS, type Decision } from '@/domain/model/entities';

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

/** A run of decisions as icons, in equal cells. `label` says the same in words. */
export function DecisionStrip({ decisions, label }: { decisions: (Decision | undefined)[]; label: string }) {
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-0.5">
      {decisions.map((decision, place) => (
        <View
          key={place}
          className={clsx(
            'h-7 flex-1 items-center justify-center rounded-tile',
            decision ? TONE_BACKGROUNDS[decision] : 'border border-dashed border-line',
          )}
        >
          {decision && <Icon name={ICONS[decision]} tone={decision} size={14} />}
        </View>
      ))}
    </View>
  );
}
