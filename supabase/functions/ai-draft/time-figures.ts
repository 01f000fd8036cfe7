type Minutes = { plannedMin: number; loggedMin: number };

export type TimeFigures = {
  planned: string;
  logged: string;
  /** Null when nothing was planned. */
  percentOfPlan: number | null;
  /** The share of all areas' logged time. Null when none was logged. */
  percentOfAllTime: number | null;
};

function duration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return `${rest}m`;
  return rest === 0 ? `${hours}h` : `${hours}h ${rest}m`;
}

const sum = (rows: Minutes[], field: keyof Minutes) => rows.reduce((total, row) => total + row[field], 0);

const percent = (part: number, whole: number) => (whole === 0 ? null : Math.round((100 * part) / whole));

/** One area's rows, set against every area's rows for the same weeks. */
export function timeFigures(areaRows: Minutes[], allRows: Minutes[]): TimeFigures {
  const plannedMin = sum(areaRows, 'plannedMin');
  const loggedMin = sum(areaRows, 'loggedMin');
  return {
    planned: duration(plannedMin),
    logged: duration(loggedMin),
    percentOfPlan: percent(loggedMin, plannedMin),
    percentOfAllTime: percent(loggedMin, sum(allRows, 'loggedMin')),
  };
}
