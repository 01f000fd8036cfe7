import { timeText } from '../format/durations';
import { isolateRtl } from '../format/text';
import type { Alternative, RatedLine } from '../plan/comparison';
import { totalPlanned } from '../week/totals';

export const ALTERNATIVE_NAMES: Record<Alternative['kind'], string> = {
  usual: 'Your usual',
  shifted: 'Best rated',
  copy: 'Copy of A',
};

const ratedName = ({ area, impact }: RatedLine) => `${isolateRtl(area.name)} (impact ${impact})`;

export function alternativeText(alternative: Alternative): string {
  switch (alternative.kind) {
    case 'usual':
      return `What you usually log, fitted to ${timeText(totalPlanned(alternative.lines))}.`;
    case 'shifted':
      return `Half the time for ${ratedName(alternative.lowest)} goes to ${ratedName(alternative.highest)}.`;
    case 'copy':
      return 'The same hours, to change as you like.';
  }
}
