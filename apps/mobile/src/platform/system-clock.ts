import { MINUTE_MS } from '@mikor/schedule';
import type { Clock } from '../dependencies';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick() {
      // Each delay is computed anew, so the ticks do not drift from the minute.
      timer = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  },
};
