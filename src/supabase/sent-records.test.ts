import { readFileSync } from 'node:fs';

import * as z from 'zod/mini';

import { AI_CONSENT_VERSION } from '@/domain/review/draft-gate';
import { SENT_RECORDS } from '@/domain/wording/draft';
import { draftRequestSchema, MAX_NOTES_SENT } from '@contract/draft';

// A new field needs its words here, in the sheet and in the policy, under a new consent version.
const FIELDS_NAMED_BY = {
  2: {
    'outcome values': 'outcome',
    'name, unit, target, direction': 'name unit target lowerIsBetter',
    kind: 'resetsWeekly',
    'planned and logged time': 'plannedMin loggedMin',
    'each week’s dates': 'startDate endDate',
    'days gone by': 'daysGone',
    'focus areas': 'id areaId active',
    guesses: 'hypothesis',
    'expected delays': 'delayWeeks',
    [`newest ${MAX_NOTES_SENT}`]: 'date text',
    impact: 'impact',
    'guess checks, decisions, tests': 'hypothesisCheck decision testWeeks weeks weekNumber hasEnded',
    'actions’ text and ticks': 'action criterion actionDone',
  },
}[AI_CONSENT_VERSION];

function fieldsOf(schema, name?) {
  const { properties } = schema.items ?? schema;
  return properties ? Object.entries(properties).flatMap(([key, inner]) => fieldsOf(inner, key)) : [name];
}

test('the consent sheet and the privacy policy name every field that a request can carry', () => {
  const fields = fieldsOf(z.toJSONSchema(draftRequestSchema).properties.records);
  expect(new Set(Object.values(FIELDS_NAMED_BY).join(' ').split(' '))).toEqual(new Set(fields));

  const policy = readFileSync('store/privacy-policy.md', 'utf8').replace(/\s+/g, ' ').replaceAll("'", '’');
  for (const text of [JSON.stringify(SENT_RECORDS), policy]) {
    expect(Object.keys(FIELDS_NAMED_BY).filter((words) => !text.toLowerCase().includes(words))).toEqual([]);
  }
});
