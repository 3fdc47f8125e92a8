import type { Phone, PhoneOptions, ScreenName } from './phone';

export interface CaptureOptions {
  /** Defaults to `portrait` (390 wide) and `small` (320 wide). */
  screens?: ScreenName[];
  /** Skips the light theme, for the player and the editor. */
  isAlwaysDark?: boolean;
}

export interface FlowContext extends Phone {
  /** Saves the current state once for each screen and theme, and then restores the flow's screen. */
  capture(name: string, options?: CaptureOptions): Promise<void>;
}

/** Each file in scripts/screenshots/ exports `flows`, an array of these. A flow starts on a fresh install. */
export interface ScreenshotFlow extends Pick<PhoneOptions, 'scenario' | 'screen'> {
  name: string;
  run(context: FlowContext): Promise<void>;
}
