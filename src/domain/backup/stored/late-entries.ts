import { entriesOf, type Records } from '../../model/records';
import { refiled } from '../../week/open-weeks';

/** Format 1 kept all that was logged since the last review in its one open week, whatever the date. */
export const withLateEntriesFiled = (records: Records): Records =>
  entriesOf(records.open).some(({ item }) => item.date > records.open.endDate) ? refiled(records) : records;
