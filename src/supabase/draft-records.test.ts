import { addArea } from '@/domain/goal/areas';
import { receiveDraft } from '@/domain/review/draft';
import { saveChangeNote, saveLog } from '@/domain/week/entries';
import { draftRequestSchema } from '@contract/draft';
import { randomLife } from '@dev/random-life';
import { sampleHistory } from '@dev/sample-history';
import { Story } from '@dev/story';

import { recordsToSend, weeksToDraft } from './draft-records';

const sent = (records, today = '2027-01-07') => recordsToSend(records, weeksToDraft(records), today);

test('the goal’s title, log notes, real ids and later weeks are not sent', () => {
  const story = Story.setUp('2027-01-08', { title: 'PRIVATE title' }).outcome(4);
  story.do(saveLog, { areaId: story.areaId(0), minutes: 300, date: story.today, note: 'PRIVATE note' });
  story
    .on('2027-01-11')
    .log(0, 60)
    .outcome(9)
    .do(saveChangeNote, { date: story.today, text: 'PRIVATE later' });
  story.do(addArea, { name: 'PRIVATE newcomer', hypothesis: '', starting: 'now' });
  const records = sent(story.answer(0, { impact: 2 }).records, story.today);
  expect(JSON.stringify(records)).not.toMatch(new RegExp(`PRIVATE|${story.areaId(0)}`));
  expect(records.weeks).toMatchObject([
    { outcome: 4, daysGone: 7, areas: [{ plannedMin: 240, loggedMin: 300, impact: 2 }, {}, {}] },
  ]);
});

test('a Tuesday review sends its days, a running test, ticks and the user’s own answers, but no earlier draft', () => {
  const story = Story.setUp('2027-01-04', {
    areas: [
      { name: 'Articles', hypothesis: '', delayWeeks: 2 },
      { name: 'Calls', hypothesis: '' },
    ],
  });
  story.on('2027-01-10').decide('test').answer(0, { action: 'Ten sign-ups', testWeeks: 3 });
  story.answer(1, { action: 'Ring two', actionDone: true }).confirm();
  story.on('2027-01-12').answer(1, { decision: 'stop', action: 'Wind up' });
  const suggestion = {
    areaId: story.areaId(0),
    impact: 5,
    hypothesisCheck: 'held',
    decision: 'grow',
    action: 'More',
  };
  const { areas, weeks } = sent(
    story.do(receiveDraft, { areas: [suggestion], summary: 'Fine.' }).records,
    story.today,
  );

  expect(areas[0]).toMatchObject({
    delayWeeks: 2,
    test: { weeks: 3, weekNumber: 1, criterion: 'Ten sign-ups', hasEnded: false },
  });
  expect(weeks).toMatchObject([
    {
      daysGone: undefined,
      areas: [
        { testWeeks: 3, actionDone: false },
        { action: 'Ring two', actionDone: true },
      ],
    },
    {
      daysGone: 2,
      areas: [
        { impact: undefined, decision: undefined },
        { decision: 'stop', action: 'Wind up' },
      ],
    },
  ]);
});

test('at most twelve weeks and the newest sixty notes are sent', () => {
  const story = new Story(sampleHistory({ today: '2027-01-07', closedWeeks: 20 }), '2027-01-07');
  for (let note = 1; note <= 70; note += 1) story.do(saveChangeNote, { date: story.today, text: `${note}` });
  const { weeks, changeNotes } = sent(story.records);
  expect([weeks.length, weeks.at(-1).startDate]).toEqual([12, '2027-01-04']);
  expect([changeNotes.length, changeNotes[0].text, changeNotes.at(-1).text]).toEqual([60, '11', '70']);
});

test('whatever the history, the function’s contract accepts what the app sends', () => {
  const installId = '0e6b06ce-0741-47a8-bce4-2c8218072e8c';
  for (let seed = 0; seed < 15; seed += 1) {
    for (const { records } of [...randomLife(seed, 400)].filter((_, step) => step % 10 === 0)) {
      expect(
        draftRequestSchema.safeParse({ installId, kind: 'review', records: sent(records) }).error,
      ).toBeUndefined();
    }
  }
});
