/** Lets pending events run. Android stops timers on a locked phone, so only work for the screen may await this. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
