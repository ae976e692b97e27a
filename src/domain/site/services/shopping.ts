import type { ServiceRow } from './serviceRow';

export const SHOPPING_SERVICES: readonly ServiceRow[] = [
  ['Amazon', 'amazon.com'],
  ['Etsy', 'etsy.com', 'etsy'],
];
