export interface DictationOptions {
  /** Called once for each finished stretch of speech, trimmed and never empty. */
  onText(text: string): void;
  onUnavailable(): void;
}

export interface Dictation {
  state: 'idle' | 'listening' | 'denied';
  /** Words heard but not yet handed to `onText`. */
  heard: string;
  toggle(): void;
  /** Hands over what was heard, before it returns, and stops. */
  finish(): void;
}
