import { sampleDraftRequest } from '@dev/backend/sample-requests';

import {
  draftRequestSchema,
  fitToBodyLimit,
  MAX_DRAFT_BODY_BYTES,
  type DraftRecords,
  type DraftRequest,
} from './draft.ts';

const isAccepted = (request: unknown) => draftRequestSchema.safeParse(request).success;

describe('a draft request', () => {
  it.each(['review', 'summary'] as const)('is accepted as a %s of twelve weeks', (kind) => {
    expect(isAccepted(sampleDraftRequest(kind, 12))).toBe(true);
  });

  it('is accepted as a summary with no active area', () => {
    const request = sampleDraftRequest('summary');
    request.records.areas.forEach((area) => (area.active = false));
    expect(isAccepted(request)).toBe(true);
  });

  it.each<[string, (records: DraftRecords) => unknown]>([
    ["the goal's title", ({ measure }) => Object.assign(measure, { title: 'Win' })],
    ["a log's note", ({ weeks }) => Object.assign(weeks[0].areas[0], { note: 'Called back' })],
    ['a repeated area', ({ areas }) => areas.push({ ...areas[0], active: false })],
    ['a sixth active area', ({ areas }) => areas.push({ ...areas[0], id: 'a6' })],
    ['no active area', ({ areas }) => areas.forEach((area) => (area.active = false))],
    ['time for an unknown area', ({ weeks }) => (weeks[0].areas[0].areaId = 'a9')],
    ['an area twice in a week', ({ weeks }) => weeks[0].areas.push(weeks[0].areas[0])],
    ['a note on an unknown area', ({ changeNotes }) => (changeNotes[0].areaId = 'a9')],
    ['no weeks', ({ weeks }) => weeks.splice(0)],
    ['thirteen weeks', (records) => (records.weeks = sampleDraftRequest('review', 13).records.weeks)],
    ['weeks out of order', ({ weeks }) => weeks.reverse()],
  ])('is refused as a review with %s', (_, spoil) => {
    const request = sampleDraftRequest('review');
    spoil(request.records);
    expect(isAccepted(request)).toBe(false);
  });
});

/** Five new areas and five stopped ones with time in each of twelve weeks, and every text at full length. */
function largestHistory(letter: string, actionsInAWeek: number): DraftRequest {
  const request = sampleDraftRequest('review', 12);
  const { measure, weeks, changeNotes } = request.records;
  const longNumber = -Number.MAX_VALUE;
  const row = (week: number, index: number) => ({
    areaId: `a${5 * week + index + 6}`,
    plannedMin: 6000,
    loggedMin: 999_999,
    impact: 5 as const,
    hypothesisCheck: 'too_early' as const,
    decision: 'stop' as const,
    action: index < actionsInAWeek ? letter.repeat(280) : '',
    ...(index < actionsInAWeek && { testWeeks: 4 as const, actionDone: false }),
  });
  const records = {
    measure: { ...measure, name: letter.repeat(60), unit: letter.repeat(24), target: longNumber },
    areas: Array.from({ length: 70 }, (_, index) => ({
      id: `a${index + 1}`,
      name: letter.repeat(40),
      hypothesis: letter.repeat(280),
      active: index >= 65,
      delayWeeks: 4,
      ...(index >= 65 && {
        test: { weeks: 4, weekNumber: 4, criterion: letter.repeat(280), hasEnded: false },
      }),
    })),
    weeks: weeks.map((dates, week) => ({
      ...dates,
      outcome: longNumber,
      areas: Array.from({ length: 10 }, (_, index) => row(week, index)),
    })),
    changeNotes: changeNotes.map((note) => ({ ...note, areaId: 'a70', text: letter.repeat(500) })),
  };
  return { ...request, records };
}

describe('the body limit', () => {
  const bytes = (request: DraftRequest) => Buffer.byteLength(JSON.stringify(request));

  // A review covers five areas at most, so that is as many actions as a week can have.
  it.each(['a', '"', '\n', 'ж', 'ع', 'क', 'ก', '語', '한'])(
    'holds the largest real history written in %j whole',
    (letter) => {
      const request = largestHistory(letter, 5);

      expect(isAccepted(request)).toBe(true);
      expect(bytes(request)).toBeLessThanOrEqual(MAX_DRAFT_BODY_BYTES);
      expect(fitToBodyLimit(request)).toBe(request);
    },
  );

  it.each([
    ['𞤢', 5],
    ['𠮷', 5],
    ['語', 10],
    ['😀', 10],
  ])('holds one in %s with %i actions a week once its oldest notes are left out', (letter, actions) => {
    const request = largestHistory(letter, actions);

    const fitted = fitToBodyLimit(request);
    const kept = fitted.records.changeNotes.length;

    expect(isAccepted(fitted)).toBe(true);
    expect(bytes(fitted)).toBeLessThanOrEqual(MAX_DRAFT_BODY_BYTES);
    expect(kept).toBeGreaterThan(0);
    expect(fitted.records).toEqual({
      ...request.records,
      changeNotes: request.records.changeNotes.slice(-kept),
    });
  });
});
