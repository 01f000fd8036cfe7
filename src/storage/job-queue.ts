/** Runs jobs one at a time, in the order given. A job that fails does not stop the next. */
export function jobQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Value>(job: () => Promise<Value>): Promise<Value> => {
    const done = last.then(job);
    last = done.catch(() => undefined);
    return done;
  };
}
