import type { FocusArea } from './entities';

/** Each reaches 3:1 on the page and on cards, in both themes. */
const AREA_COLOURS = [
  '#DC6334',
  '#3B7DE0',
  '#1F9778',
  '#9466E8',
  '#D4508F',
  '#A67F0F',
  '#2B93AD',
  '#76839B',
] as const;

/** A colour that no active area has, and of those the least used. */
export function freeColour(areas: FocusArea[]): string {
  const use = (colour: string) => {
    const owners = areas.filter((area) => area.colour === colour);
    return owners.some((area) => area.status === 'active') ? Infinity : owners.length;
  };
  return AREA_COLOURS.reduce<string>(
    (best, colour) => (use(colour) < use(best) ? colour : best),
    AREA_COLOURS[0],
  );
}

/** A colour ends up in styles and drawings, so a file's own is kept only if it is plain hex. */
export const safeColour = (colour: string, place: number): string =>
  /^#(?:[\da-f]{3}){1,2}$/i.test(colour)
    ? colour
    : (AREA_COLOURS[place % AREA_COLOURS.length] ?? AREA_COLOURS[0]);
