export type CardAction = 'share' | 'save';

/** A phone's share sheet doesn't tell a cancel from a share, so there it is always "shared". */
export type CardOutcome = 'shared' | 'saved' | 'downloaded' | 'cancelled' | 'denied';
