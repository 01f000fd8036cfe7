import type { Settings } from '@/domain/model/entities';
import type { Records } from '@/domain/model/records';

import { MemoryDisk } from './memory-disk';

const WEEKS_PER_SECTION = 13;

/** Storage as 1.0 left it after these saves. Each document has one open week, and no section over a slice's length. */
export function format1Disk(
  documents: { records: Records; settings: Settings }[],
  newId: () => string,
): MemoryDisk {
  const values = new Map<string, string>();
  const [current, lastGood] = documents
    .slice(-2)
    .map(({ records: { goal, areas, closed, open }, settings }) => {
      const history = closed.flatMap((_, at) =>
        at % WEEKS_PER_SECTION ? [] : [closed.slice(at, at + WEEKS_PER_SECTION)],
      );
      const [batch, firstIndex] = [newId().slice(-12), values.size];
      return [[settings, goal, areas], ...history, [open]].map((section, place) => {
        const text = JSON.stringify(section);
        const shared = history[place - 1] && [...values].find(([, stored]) => stored === text);
        const key = shared?.[0] ?? `weekvane/${batch}-${values.size - firstIndex}`;
        values.set(key, text);
        return [key];
      });
    })
    .reverse();
  return new MemoryDisk(
    values.set('weekvane/pointer', JSON.stringify({ format: 1, current, lastGood, setAside: [] })),
  );
}
