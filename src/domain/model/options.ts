// Apart from the schemas, so that a screen can list them without loading zod.

export const DECISIONS = ['stop', 'keep', 'test', 'grow'] as const;
export const CHECKS = ['held', 'partly', 'not_held', 'too_early'] as const;
export const IMPACTS = [1, 2, 3, 4, 5] as const;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const TEST_LENGTHS = [1, 2, 3, 4] as const;
export const DELAYS = [0, 1, 2, 3, 4] as const;
export const REVIEW_DAY_OFFSETS = [-2, -1, 0, 1, 2] as const;
export const REVIEW_STEPS = ['outcome', 'time', 'impact', 'check', 'evidence', 'decide', 'plan'] as const;
