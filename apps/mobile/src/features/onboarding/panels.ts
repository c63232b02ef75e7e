import { MILESTONES } from '@nocontact/domain';

export const PANELS = [
  {
    level: MILESTONES[1],
    fill: 0.4,
    title: 'Every hour counts',
    body: 'Stepping away from someone is hard. Watch your time add up, and your ring change with each level you reach.',
  },
  {
    level: MILESTONES[4],
    fill: 0.7,
    title: 'Help for the hard moments',
    body: 'When you want to reach out, breathe first and write the message here instead. Small daily habits carry you the rest of the way.',
  },
  {
    level: MILESTONES[6],
    fill: 1,
    title: 'Yours, and only yours',
    body: 'No account, no tracking. Everything stays on this device unless you choose to share a win.',
  },
] as const;
