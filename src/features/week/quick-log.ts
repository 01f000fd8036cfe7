import { create } from 'zustand';

import { announce } from '@/components/accessibility/assistive';
import { tapHaptic } from '@/components/controls/haptics';
import { spokenTime } from '@/domain/format/durations';
import type { Day } from '@/domain/model/calendar';
import type { FocusArea, TimeLog } from '@/domain/model/entities';
import type { Records } from '@/domain/model/records';
import { deleteEntry, saveLog } from '@/domain/week/entries';
import { weekFor } from '@/domain/week/open-weeks';
import { overfullDay } from '@/domain/week/slips';
import { readClock, useApp } from '@/state/store';

import { dispatch } from '../common/dispatch';
import { UNDO_MS } from '../common/undo-deletions';
import { confirmOverfullDay } from '../entries/queries';

const useLastTap = create<{ log?: TimeLog }>(() => ({}));
let expiry: ReturnType<typeof setTimeout> | undefined;

const logsOfWeek = (records: Records | null, day: Day) => (records ? weekFor(records, day).timeLogs : []);

/** Without a `date` it is dated by the clock at the tap, not by the day that the screen was drawn. */
export async function quickLog(area: FocusArea, minutes: number, date = readClock().today): Promise<void> {
  const { records } = useApp.getState();
  const totalMin = records && overfullDay(records, { date, minutes });
  if (totalMin && !(await confirmOverfullDay(date, totalMin))) return;

  const before = new Set(logsOfWeek(records, date));
  if (!dispatch(saveLog, { areaId: area.id, minutes, date }, 'log_time')) return;
  tapHaptic();
  announce(`Logged ${spokenTime(minutes)} on ${area.name}`);
  useLastTap.setState({ log: logsOfWeek(useApp.getState().records, date).find((log) => !before.has(log)) });
  clearTimeout(expiry);
  expiry = setTimeout(() => useLastTap.setState({ log: undefined }), UNDO_MS);
}

/** The area's quick log of a moment ago, while it still stands as it was made. */
export function useUndoableLog(areaId: string): TimeLog | undefined {
  const log = useLastTap((last) => (last.log?.areaId === areaId ? last.log : undefined));
  return useApp(({ records }) => log && logsOfWeek(records, log.date).find((standing) => standing === log));
}

export function undoQuickLog(log: TimeLog): void {
  if (dispatch(deleteEntry, { list: 'timeLogs', item: log })) announce(`Removed ${spokenTime(log.minutes)}`);
}
