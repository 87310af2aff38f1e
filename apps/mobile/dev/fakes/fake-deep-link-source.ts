import type { DeepLinkSource } from '../../src/dependencies';
import { ListenerSet } from './listener-set';

export class FakeDeepLinkSource implements DeepLinkSource {
  initialUrl: string | null = null;
  private readonly listeners = new ListenerSet<string>();

  getInitialUrl = async () => this.initialUrl;

  subscribe = (listener: (url: string) => void) => this.listeners.add(listener);

  openUrl(url: string): void {
    this.listeners.emit(url);
  }
}
