type Json = Record<string, unknown>;

// Stored records and backups nest the same entities under different keys.
const ENTITY_UNDER = {
  settings: 'settings',
  goal: 'goal',
  goals: 'goal',
  areas: 'area',
  focusAreas: 'area',
  joining: 'area',
  weeks: 'week',
  otherOpenWeeks: 'week',
  allocations: 'allocation',
  planA: 'allocation',
  planB: 'allocation',
  timeLogs: 'timeLog',
  changeNotes: 'changeNote',
  outcomeEntries: 'outcome',
  review: 'review',
  reviews: 'review',
  progress: 'progress',
} as const;

type Entity = (typeof ENTITY_UNDER)[keyof typeof ENTITY_UNDER];

/** Takes each kind of entity from the format before `to` to that format. It runs before validation, on any JSON. */
export type Migration = { to: number } & Partial<Record<Entity, (entity: Json) => Json>>;

const MIGRATIONS: Migration[] = [
  // Format 2 only adds optional fields.
  { to: 2 },
];

/** The format of stored records and backups alike. */
export const FORMAT_VERSION = MIGRATIONS.at(-1)?.to ?? 1;

const ENTITIES = new Map<string, Entity>(Object.entries(ENTITY_UNDER));
// No entity lies deeper, and a hostile file must not overflow the stack.
const MAX_DEPTH = 7;

function apply(migration: Migration, value: unknown, key: string, depth: number): unknown {
  if (typeof value !== 'object' || value === null || depth > MAX_DEPTH) return value;
  if (Array.isArray(value)) return value.map((item) => apply(migration, item, key, depth + 1));
  const json = value as Json;
  for (const field of Object.keys(json)) json[field] = apply(migration, json[field], field, depth + 1);
  const entity = ENTITIES.get(key);
  return (entity && migration[entity]?.(json)) ?? json;
}

/** Brings freshly parsed JSON from format `from` up to date. It changes its argument, to spare a copy of a large file. */
export const migrate = (json: unknown, from: number, chain = MIGRATIONS): unknown =>
  chain
    .filter(({ to, ...steps }) => to > from && Object.keys(steps).length > 0)
    .reduce((soFar, migration) => apply(migration, soFar, '', 0), json);
