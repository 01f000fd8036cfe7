import * as z from 'zod/mini';

import {
  focusAreaSchema,
  goalSchema,
  settingsSchema,
  weekRecordSchema,
  type FocusArea,
  type Goal,
  type Settings,
} from '../../model/entities';
import { migrate } from '../../model/migrations';
import type { WeekRecord } from '../../model/records';
import { objectsIn } from '../json';
import { limitFault } from '../limits';
import { joinSlices, parseKey, type Texts } from './keys';

/** All that can be read of one stored section, whichever kind it is. */
export type Section = {
  keys: string[];
  text: string;
  settings?: Settings;
  goal?: Goal;
  areas: FocusArea[];
  /** In stored order, with `undefined` wherever something could not be read. */
  weeks: (WeekRecord | undefined)[];
  /** It reads well, but is not what was written. */
  isAltered?: boolean;
};

const weekSchema = z.compile(weekRecordSchema);

export function readSection(keys: string[], texts: Texts): Section {
  const section: Section = { keys, text: joinSlices(keys, texts), areas: [], weeks: [] };
  const { format } = parseKey(keys[0] ?? '');
  for (const json of objectsIn(section.text)) {
    const read = <Entity extends object>(schema: z.ZodMiniType<Entity>, under: string, telltale: string) => {
      if (!(telltale in Object(json))) return undefined;
      const { data } = schema.safeParse(Object(migrate({ [under]: json }, format))[under]);
      return data && !limitFault(data, under) ? data : undefined;
    };
    const settings = read(settingsSchema, 'settings', 'installId');
    const goal = read(goalSchema, 'goals', 'title');
    const area = read(focusAreaSchema, 'focusAreas', 'colour');
    if (settings) section.settings = settings;
    else if (goal) section.goal = goal;
    else if (area) section.areas.push(area);
    else section.weeks.push(read(weekSchema, 'weeks', 'startDate'));
  }
  return section;
}

export const weeksIn = ({ weeks }: Section): WeekRecord[] => weeks.filter((week) => week !== undefined);

export const isWhole = ({ weeks, isAltered }: Section): boolean => !isAltered && !weeks.includes(undefined);
