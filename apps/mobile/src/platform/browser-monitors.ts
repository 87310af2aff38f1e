import type { DeviceMonitor } from '../dependencies';

function createEventMonitor(target: EventTarget, eventNames: string[], readValue: () => boolean): DeviceMonitor {
  return {
    subscribe(listener) {
      const emitValue = () => listener(readValue());
      emitValue();
      eventNames.forEach((eventName) => target.addEventListener(eventName, emitValue));
      return () => eventNames.forEach((eventName) => target.removeEventListener(eventName, emitValue));
    },
  };
}

export const browserConnectionMonitor = createEventMonitor(window, ['online', 'offline'], () => navigator.onLine);
export const browserForegroundMonitor = createEventMonitor(document, ['visibilitychange'], () => !document.hidden);
