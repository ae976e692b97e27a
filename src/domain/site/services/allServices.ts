import type { SiteCategory } from '../siteCategory';
import { EMAIL_SERVICES } from './email';
import { ENTERTAINMENT_SERVICES } from './entertainment';
import { GOVERNMENT_SERVICES } from './government';
import { IDENTITY_SERVICES } from './identity';
import { GLOBAL_MONEY_SERVICES } from './moneyGlobal';
import { PHONE_SERVICES } from './phone';
import type { ServiceRow } from './serviceRow';
import { SHOPPING_SERVICES } from './shopping';

export const SERVICE_TABLES: readonly (readonly [SiteCategory, readonly ServiceRow[]])[] = [
  ['email', EMAIL_SERVICES],
  ['identity', IDENTITY_SERVICES],
  ['money', GLOBAL_MONEY_SERVICES],
  ['government', GOVERNMENT_SERVICES],
  ['phone', PHONE_SERVICES],
  ['shopping', SHOPPING_SERVICES],
  ['entertainment', ENTERTAINMENT_SERVICES],
];
