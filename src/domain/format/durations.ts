import { countText } from './numbers';

function hoursAndMinutes(total: number, hoursText: (n: number) => string, restText: (n: number) => string) {
  const hours = Math.floor(total / 60);
  const rest = total % 60;
  if (hours === 0) return restText(rest);
  return rest === 0 ? hoursText(hours) : `${hoursText(hours)} ${restText(rest)}`;
}

/** "4h 30m". */
export const timeText = (minutes: number): string =>
  hoursAndMinutes(
    minutes,
    (n) => `${n}h`,
    (n) => `${n}m`,
  );

/** "4 hours 30 minutes", for screen readers. */
export const spokenTime = (minutes: number): string =>
  hoursAndMinutes(
    minutes,
    (n) => countText(n, 'hour'),
    (n) => countText(n, 'minute'),
  );
