import type { ServiceRow } from './serviceRow';

export const ENTERTAINMENT_SERVICES: readonly ServiceRow[] = [
  ['Netflix', 'netflix.com app:com.netflix.mediaclient', 'netflix'],
  ['Spotify', 'spotify.com', 'spotify'],
];
