export const MAX_ACTIVE_AREAS = 5;

/** Plans and budgets move in steps of this many minutes. */
export const GRID_MINUTES = 15;

export const LOG_MINUTES = { min: 1, max: 960 } as const;
export const BUDGET_MINUTES = { min: 60, max: 6000 } as const;
export const PLANNED_MINUTES = { min: 0, max: BUDGET_MINUTES.max } as const;

/** The longest text of each kind, in characters. */
export const MAX_LENGTH = {
  goalTitle: 120,
  measureName: 60,
  measureUnit: 24,
  areaName: 40,
  hypothesis: 280,
  action: 280,
  note: 500,
} as const;

export const AREA_LIMIT_MESSAGE = `You can have up to ${MAX_ACTIVE_AREAS} active focus areas. Stopping one in a review makes room.`;
