import type { FieldValues, Resolver } from 'react-hook-form';

/** Builds a form's schema when it is first checked, so that opening a sheet does not wait for zod to load. */
export const lazyResolver =
  <Typed extends FieldValues, Read>(
    make: () => Resolver<Typed, unknown, Read>,
  ): Resolver<Typed, unknown, Read> =>
  (...form) =>
    make()(...form);
