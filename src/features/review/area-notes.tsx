import { IconText } from '@/components/display/icon-text';
import type { WeekRecord } from '@/domain/model/records';

/** An area's change notes of the week, shown where it is rated. */
export const AreaNotes = ({ week, areaId }: { week: WeekRecord; areaId: string }) =>
  week.changeNotes
    .filter((note) => note.areaId === areaId)
    .map(({ id, text }) => (
      <IconText key={id} icon="edit-3">
        {text}
      </IconText>
    ));
