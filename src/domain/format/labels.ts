import type { Check, Decision, Impact, Verdict } from '../model/entities';

export const DECISION_WORDS: Record<Decision, string> = {
  stop: 'Stop',
  keep: 'Keep',
  test: 'Test',
  grow: 'Grow',
};

export const CHECK_WORDS: Record<Check, string> = {
  held: 'Held',
  partly: 'Partly',
  not_held: 'Not held',
  too_early: 'Too early',
};

export const IMPACT_WORDS: Record<Impact, string> = {
  1: 'None',
  2: 'A little',
  3: 'Some',
  4: 'Quite a bit',
  5: 'A lot',
};

export const verdictText = ({
  impact,
  hypothesisCheck,
}: Pick<Verdict, 'impact' | 'hypothesisCheck'>): string =>
  `Impact ${impact} · ${CHECK_WORDS[hypothesisCheck]}`;
