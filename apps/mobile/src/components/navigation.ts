import { type Href, router } from 'expo-router';

/** Paths hold ids only, so no label ever reaches a browser's history. */
export const paths = {
  journeys: '/',
  onboarding: '/onboarding',
  newJourney: '/journeys/new',
  settings: '/settings',
  privacy: '/settings/privacy',
  about: '/settings/about',
  home: (id: string): Href => `/journeys/${id}`,
  edit: (id: string): Href => `/journeys/${id}/edit`,
  achievements: (id: string): Href => `/journeys/${id}/achievements`,
  history: (id: string): Href => `/journeys/${id}/history`,
  habits: (id: string): Href => `/journeys/${id}/habits`,
  habit: (id: string, habitId: string): Href => `/journeys/${id}/habits/${habitId}`,
  share: (id: string): Href => `/journeys/${id}/share`,
  shareMedal: (id: string): Href => `/journeys/${id}/share?design=ring`,
  urge: (id: string): Href => `/journeys/${id}/urge`,
  journal: (id: string): Href => `/journeys/${id}/journal`,
  entry: (id: string, entryId: string): Href => `/journeys/${id}/journal/${entryId}`,
  newEntry: (id: string, type: string): Href => `/journeys/${id}/journal/new?type=${type}`,
  photos: (id: string): Href => `/journeys/${id}/photos`,
  photo: (id: string, date: string): Href => `/journeys/${id}/photos/${date}`,
  camera: (id: string): Href => `/journeys/${id}/photos/camera`,
  retake: (id: string, date: string): Href => `/journeys/${id}/photos/camera?date=${date}`,
} as const;

/** A screen opened from a link has nothing under it, and goes to its parent instead. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
