import type { ServiceRow } from './serviceRow';

export const GLOBAL_MONEY_SERVICES: readonly ServiceRow[] = [
  ['PayPal', 'paypal.com', 'paypal'],
  ['Chase', 'chase.com', 'chase'],
  ['Bank of America', 'bankofamerica.com', 'bankofamerica'],
];
