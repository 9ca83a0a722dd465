/** Runs `work(setClock)` with this process's `Date` under its control. Nothing else may be running. */
export async function withClock(work) {
  const RealDate = Date;
  let now = Date.now();
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, values, kind) =>
      Reflect.construct(RealDate, values.length ? values : [now], kind),
    get: (_, name) => (name === 'now' ? () => now : RealDate[name]),
  });
  try {
    await work((instant) => (now = instant));
  } finally {
    globalThis.Date = RealDate;
  }
}
