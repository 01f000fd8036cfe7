const DAY_MS = 24 * 60 * 60 * 1000;

export const daysApart = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const weeksBetween = (from: string, to: string): number => Math.round(daysApart(from, to) / 7);
