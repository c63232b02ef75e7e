import type { Relation } from '@nocontact/domain';

export const RELATION_NAMES: Record<Relation, string> = {
  ex: 'Ex',
  friend: 'Friend',
  family: 'Family',
  other: 'Other',
};
