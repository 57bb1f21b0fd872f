import type { ComponentType } from 'react';

/** The type leaves no way to ask for a personalized ad, or to pass a location. */
export type AdRequest = { personalized: false };

/** An ad network's banner goes behind this. */
export type AdSlot = ComponentType<{ request: AdRequest }>;
