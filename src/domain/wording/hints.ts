import type { Check } from '../model/entities';
import type { Hint } from '../review/hints';

const CHECK_REASONS: Record<Check, string> = {
  held: 'guess held',
  partly: 'guess partly held',
  not_held: 'guess not held',
  too_early: 'too early to tell',
};

export const hintReason = ({ impact, hypothesisCheck, isThirdFailure }: Hint): string =>
  `impact ${impact}, ${CHECK_REASONS[hypothesisCheck]}${isThirdFailure ? ' in three reviews running' : ''}`;
