/** Lets `shift(ms)` move this frame's wall clock. As on a phone, the monotonic clock stays. */
export const installDeviceClock = deviceState => {
  const SystemDate = Date;
  let offsetMs = deviceState.get('clockOffsetMs') ?? 0;
  const getNow = () => SystemDate.now() + offsetMs;

  window.Date = new Proxy(SystemDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [getNow()], newTarget),
    get: (target, property) => (property === 'now' ? getNow : target[property]),
  });

  return {
    shift: durationMs => {
      offsetMs += durationMs;
      deviceState.set('clockOffsetMs', offsetMs);
    },
  };
};
