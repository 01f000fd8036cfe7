import { sumOf } from '../../model/arithmetic';
import type { WeekRecord } from '../../model/records';
import { checksum } from './checksum';
import {
  isSliceKey,
  keysMentionedIn,
  MAX_SLICE_LENGTH,
  parseKey,
  POINTER_KEY,
  RECENT_OPEN_WEEKS,
  type Texts,
} from './keys';
import { keysNamedBy, parsePointer, type Pointer } from './pointer';
import { isWhole, readSection, weeksIn, type Section } from './section';

export type Version = {
  head?: Section;
  history: Section[];
  open?: Section;
  /** Sections of earlier saves, newest first. */
  older: Section[];
  /** `keys` is as sure as `pointer`. Format 1 did not number its saves, so there the contents may have to tell. */
  knownFrom: 'pointer' | 'keys' | 'contents';
};

function namedVersion({ current = [], lastGood = [], checksums }: Pointer, texts: Texts): Version {
  const older = lastGood
    .filter(([key]) => !current.some(([other]) => other === key))
    .map((keys) => readSection(keys, texts));
  const [head, ...history] = current.map((keys, index) => {
    const section = readSection(keys, texts);
    if (!checksums) return section;
    const exact = [section, ...older].find(({ text }) => checksum(text) === checksums[index]);
    return exact ?? { ...section, isAltered: isWhole(section) };
  });
  return { head, open: history.pop(), history, older, knownFrom: 'pointer' };
}

/** For each save, its sections in the order written. A slice of full length goes on in the next. */
function sectionsBySave(texts: Texts): Section[][] {
  const saves = new Map<string, string[][]>();
  for (const key of [...texts.keys()]
    .filter(isSliceKey)
    .sort((a, b) => parseKey(a).index - parseKey(b).index)) {
    const { save } = parseKey(key);
    const sections = saves.get(save) ?? [];
    const goesOn = (texts.get(sections.at(-1)?.at(-1) ?? '')?.length ?? 0) >= MAX_SLICE_LENGTH - 1;
    if (goesOn) sections.at(-1)?.push(key);
    else sections.push([key]);
    saves.set(save, sections);
  }
  return [...saves.values()].map((sections) => sections.map((keys) => readSection(keys, texts)));
}

function kindOf(section: Section): 'head' | 'history' | 'open' | 'unreadable' {
  if (section.settings || section.goal) return 'head';
  const [week] = weeksIn(section);
  if (!week) return 'unreadable';
  return week.state === 'closed' || parseKey(section.keys[0] ?? '').isHistory ? 'history' : 'open';
}

/** What is left of a damaged pointer gives 1 for a section of the current version, and -1 for an older one. */
function pointerHint(text: string): (section?: Section) => number {
  // With the middle lost, only the first key is known to be on the current side.
  const isMiddleLost = !text.includes('"lastGood"') && text.endsWith('}');
  const sides = isMiddleLost ? (/"current":\[\["[^"]+"/.exec(text) ?? []) : text.split('"lastGood"');
  const [current = [], older = []] = sides.map(keysMentionedIn);
  return (section) => {
    const key = section?.keys[0] ?? '';
    return Number(current.includes(key)) - Number(older.includes(key));
  };
}

const latestMs = (section?: Section) =>
  Date.parse(
    section?.text
      .match(/\d{4}-\d\d-\d\dT[\d:.]+Z/g)
      ?.sort()
      .at(-1) ?? '',
  ) || 0;

/** Signs of how new a save is, weightiest first. Within a week, records mostly grow. */
function signsOf(sections: Section[], hint: (section?: Section) => number) {
  const ends = ['open', 'head'].map((kind) => sections.find((section) => kindOf(section) === kind));
  const [week] = ends[0] ? weeksIn(ends[0]) : [];
  const sure = [parseKey(sections[0]?.keys[0] ?? '').sequence, sumOf(ends, hint)];
  const likely = [
    week ? Date.parse(week.startDate) : 0,
    Number(week?.state === 'in_review'),
    ...ends.flatMap((section) => [latestMs(section), section?.text.length ?? 0]),
  ];
  return { sure: String(sure), all: [...sure, ...likely] };
}

/** One copy of each section of history, oldest weeks first. */
function historyAmong(newestFirst: Section[], open?: Section): Section[] {
  const openWeeks = open ? weeksIn(open) : [];
  const hasOverflow = openWeeks.length > RECENT_OPEN_WEEKS;
  const fits = (week: WeekRecord) =>
    openWeeks.every(
      ({ id, goalId, startDate }) =>
        week.id !== id &&
        week.goalId === goalId &&
        (week.state === 'closed' ? week.endDate < startDate : hasOverflow),
    );
  const taken: { section: Section; from: string; to: string }[] = [];
  for (const section of newestFirst.filter((other) => kindOf(other) === 'history')) {
    const weeks = weeksIn(section);
    const [from = '', to = ''] = [weeks[0]?.startDate, weeks.at(-1)?.endDate];
    if (weeks.every(fits) && taken.every((other) => to < other.from || from > other.to))
      taken.push({ section, from, to });
  }
  return taken.sort((a, b) => Date.parse(a.from) - Date.parse(b.from)).map(({ section }) => section);
}

function rebuiltVersion(texts: Texts): Version {
  const hint = pointerHint(texts.get(POINTER_KEY) ?? '');
  const saves = sectionsBySave(texts)
    .map((sections) => ({ sections, ...signsOf(sections, hint) }))
    .sort((a, b) => b.all.map((sign, index) => sign - (a.all[index] ?? 0)).find(Boolean) ?? 0);
  const sections = saves.flatMap((save) => save.sections);
  // An unreadable section may be the very one sought, so an older save never passes for the newest.
  const newest = (kind: 'head' | 'open') =>
    saves.flatMap((save) =>
      [kind, 'unreadable'].flatMap((wanted) => save.sections.filter((section) => kindOf(section) === wanted)),
    )[0];
  const head = newest('head');
  if (head?.settings && !head.goal && isWhole(head))
    return { head, history: [], older: [], knownFrom: 'keys' };

  const open = newest('open');
  const placed = historyAmong(sections, open);
  const older = sections.filter((section) => ![head, open, ...placed].includes(section));
  const unreadable = older.find((section) => kindOf(section) === 'unreadable');
  const chosenTexts = [head, open, ...placed].map((section) => section?.text);
  const isGuess = saves
    .filter(
      (save) =>
        save.sure === saves[0]?.sure && save.sections.some((section) => kindOf(section) !== 'history'),
    )
    .some((save) => save.sections.some(({ text }) => !chosenTexts.includes(text)));
  // An unreadable section could belong anywhere between the others.
  const history = unreadable ? [unreadable, ...placed.flatMap((section) => [section, unreadable])] : placed;
  return { head, history, open, older, knownFrom: isGuess ? 'contents' : 'keys' };
}

/** The sections of the newest save, by the pointer if that can be trusted. */
export function newestVersion(texts: Texts): Version {
  const pointer = parsePointer(texts.get(POINTER_KEY) ?? '');
  if (!pointer) return rebuiltVersion(texts);
  // A format 1 pointer has no checksum, so a slice that it does not name is the only sign of a changed key.
  const named = new Set([POINTER_KEY, ...keysNamedBy(pointer)]);
  const isTrusted = pointer.checksums || !pointer.current || [...texts.keys()].every((key) => named.has(key));
  return isTrusted ? namedVersion(pointer, texts) : rebuiltVersion(texts);
}
