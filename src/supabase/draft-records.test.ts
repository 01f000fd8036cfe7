import { allWeeks } from '@/domain/model/records';
import { saveChangeNote, saveLog } from '@/domain/week/entries';
import { draftRequestSchema } from '@contract/draft';
import { randomLife } from '@dev/random-life';
import { sampleHistory } from '@dev/sample-history';
import { Story } from '@dev/story';

import { recordsToSend } from './draft-records';

const sent = (records) => recordsToSend(records, allWeeks(records));

test('the goal’s title, log notes and real ids are not sent', () => {
  const story = Story.setUp('2027-01-08', { title: 'PRIVATE title' }).outcome(4);
  story.do(saveLog, { areaId: story.areaId(0), minutes: 300, date: story.today, note: 'PRIVATE note' });

  const records = sent(story.answer(0, { impact: 2, action: 'PRIVATE action' }).records);
  expect(JSON.stringify(records)).not.toMatch(new RegExp(`PRIVATE|${story.areaId(0)}`));
  expect(records.weeks).toMatchObject([
    { outcome: 4, areas: [{ plannedMin: 240, loggedMin: 300, impact: 2 }, {}, {}] },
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
