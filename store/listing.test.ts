import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// Where a field serves both stores, the tighter limit applies.
const characterLimits = {
  Name: 30,
  'App Store subtitle': 30,
  'App Store promotional text': 170,
  'App Store keywords': 100,
  'Google Play short description': 80,
  Description: 4000,
  'Release notes': 500,
  'Subscription name': 30,
  'Subscription description': 45,
  'Notes for review': 4000,
};

const sections = readFileSync(join(__dirname, 'listing.md'), 'utf8').split(/^## /m);
const textOf = (field: string) =>
  sections
    .find((section) => section.startsWith(`${field}\n`))
    ?.slice(field.length)
    .trim();

test.each(Object.entries(characterLimits))('"%s" is filled in, within %i characters', (field, limit) => {
  expect(textOf(field)).toBeTruthy();
  expect(textOf(field)?.length).toBeLessThanOrEqual(limit);
});
