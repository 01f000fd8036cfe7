const HALF_DAY_MINUTES = 12 * 60;
const DAY_MINUTES = 2 * HALF_DAY_MINUTES;

const RANGE = /^(?:from )?(.+?) ?(?:-|to|until|till) ?(.+)$/;
const CLOCK_TIME = /^(\d\d?)(?:[:.]([0-5]\d)(?::00)?)? ?(?:([ap])\.?m\.?)?$/;

type ClockTime = { minutes: number; hasHalf: boolean; is24Hour: boolean };

function readClockTime(text = ''): ClockTime | undefined {
  const [, hourText, minuteText = '0', half] = CLOCK_TIME.exec(text) ?? [];
  const hour = Number(hourText);
  if (!hourText || hour > (half ? 12 : 24)) return undefined;
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return {
    minutes: (hourOfDay * 60 + Number(minuteText)) % DAY_MINUTES,
    hasHalf: !!half,
    is24Hour: !half && (hour > 12 || hourText.startsWith('0')),
  };
}

/** The minutes from one time of day to another, in plain text such as "9:00-10:30" or "2 to 3:30pm". */
export function readTimeRange(plain: string): number | undefined {
  const text = plain.replace('noon', '12pm').replace('midnight', '12am');
  // "9-5" may as well be an estimate, like "30-45".
  if (!/:|[ap]\.?m/.test(text)) return undefined;
  const [, startText, endText] = RANGE.exec(text) ?? [];
  const start = readClockTime(startText);
  const end = readClockTime(endText);
  if (!start || !end) return undefined;
  // Where am or pm is left open, the shorter reading is meant: 11:30-1:00 is an hour and a half.
  const isSettled = start.is24Hour || end.is24Hour || (start.hasHalf && end.hasHalf);
  return (end.minutes - start.minutes + DAY_MINUTES) % (isSettled ? DAY_MINUTES : HALF_DAY_MINUTES);
}
