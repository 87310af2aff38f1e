import type { LocationProvider, PositionResult } from '../../src/dependencies';

export class FakeLocationProvider implements LocationProvider {
  readonly requests: { canPrompt: boolean }[] = [];
  /** A promise models a position that arrives late. */
  result: PositionResult | Promise<PositionResult> = { status: 'unavailable' };
  settingsOpenCount = 0;

  async readPosition(options: { canPrompt: boolean }): Promise<PositionResult> {
    this.requests.push(options);
    return this.result;
  }

  openSettings = () => {
    this.settingsOpenCount += 1;
  };
}
