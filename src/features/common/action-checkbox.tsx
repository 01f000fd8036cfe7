import { Checkbox } from '@/components/controls/checkbox';
import { tapHaptic } from '@/components/controls/haptics';
import { tickAction } from '@/domain/history/actions';
import { collapseSpaces } from '@/domain/input/plain-text';
import type { ReviewArea } from '@/domain/model/entities';

import { dispatch } from './dispatch';

type Props = { verdict: ReviewArea; detail?: string; numberOfLines?: number };

/** An action from the last review, to tick when it is done. */
export const ActionCheckbox = ({ verdict: { areaId, action, actionDone = false }, ...checkbox }: Props) => (
  <Checkbox
    label={collapseSpaces(action)}
    isChecked={actionDone}
    onChange={(isDone) => dispatch(tickAction, { areaId, isDone }) && isDone && tapHaptic()}
    {...checkbox}
  />
);
