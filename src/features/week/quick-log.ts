import { create } from 'zustand';

import { announce } from '@/components/accessibility/assistive';
import { tapHaptic } from '@/components/controls/haptics';
import { spokenTime } from '@/domain/format/durations';
import type { FocusArea, TimeLog } from '@/domain/model/entities';
import { deleteEntry, logToday } from '@/domain/week/entries';
import { useApp } from '@/state/store';

import { dispatch } from '../common/dispatch';

const UNDO_MS = 8000;

const useLastTap = create<{ log?: TimeLog }>(() => ({}));
let expiry: ReturnType<typeof setTimeout> | undefined;

const openLogs = () => useApp.getState().records?.open.timeLogs ?? [];

export function quickLog(area: FocusArea, minutes: number): void {
  const before = new Set(openLogs());
  if (!dispatch(logToday, { areaId: area.id, minutes }, 'log_time')) return;
  tapHaptic();
  announce(`Logged ${spokenTime(minutes)} on ${area.name}`);
  useLastTap.setState({ log: openLogs().find((log) => !before.has(log)) });
  clearTimeout(expiry);
  expiry = setTimeout(() => useLastTap.setState({ log: undefined }), UNDO_MS);
}

/** The area's quick log of a moment ago, while it still stands as it was made. */
export function useUndoableLog(areaId: string): TimeLog | undefined {
  const log = useLastTap((last) => (last.log?.areaId === areaId ? last.log : undefined));
  return useApp(({ records }) => log && records?.open.timeLogs.find((standing) => standing === log));
}

export function undoQuickLog(log: TimeLog): void {
  if (dispatch(deleteEntry, { list: 'timeLogs', item: log })) announce(`Removed ${spokenTime(log.minutes)}`);
}
