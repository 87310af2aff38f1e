import type { DeviceMonitor } from '../../src/dependencies';
import { ListenerSet } from './listener-set';

export class FakeMonitor implements DeviceMonitor {
  private readonly listeners = new ListenerSet<boolean>();

  constructor(private value = true) {}

  subscribe(listener: (value: boolean) => void) {
    listener(this.value);
    return this.listeners.add(listener);
  }

  setValue(value: boolean): void {
    this.value = value;
    this.listeners.emit(value);
  }
}
