export type ModelFailure =
  | 'model_timed_out'
  | 'model_unreachable'
  | `model_status_${number}`
  | 'model_not_a_completion'
  | 'model_refused'
  | 'model_cut_off'
  | 'model_invalid_draft';

type Failure = ModelFailure | 'counter_unavailable' | 'event_not_saved' | 'unexpected_error';

/** Takes a fixed code and never an Error, whose message can quote the text that caused it. */
export const logFailure = (code: Failure): void => console.error(code);
