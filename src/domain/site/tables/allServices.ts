import type { SiteCategory } from '../siteCategory';
import { CLOUD_SERVICES } from './cloud';
import { GOVERNMENT_DOMAINS } from './domains/government';
import { HEALTH_DOMAINS } from './domains/health';
import { MAIL_HOST_DOMAINS } from './domains/mailHosts';
import { MONEY_DOMAINS } from './domains/money';
import { PHONE_DOMAINS } from './domains/phone';
import { WORK_DOMAINS } from './domains/work';
import { EMAIL_SERVICES } from './email';
import { ENTERTAINMENT_SERVICES } from './entertainment';
import { GOVERNMENT_SERVICES } from './government';
import { HEALTH_SERVICES } from './health';
import { HOUSEHOLD_SERVICES } from './household';
import { IDENTITY_SERVICES } from './identity';
import { ASIA_PACIFIC_MONEY_SERVICES } from './moneyAsiaPacific';
import { BRAZILIAN_MONEY_SERVICES } from './moneyBrazil';
import { EUROPEAN_MONEY_SERVICES } from './moneyEurope';
import { GLOBAL_MONEY_SERVICES } from './moneyGlobal';
import { NORTH_AMERICAN_MONEY_SERVICES } from './moneyNorthAmerica';
import { PHONE_SERVICES } from './phone';
import type { ServiceRow } from './serviceRow';
import { SHOPPING_SERVICES } from './shopping';
import { SOCIAL_SERVICES } from './social';
import { TRAVEL_SERVICES } from './travel';
import { WORK_SERVICES } from './work';

export const SERVICE_TABLES: readonly (readonly [SiteCategory, readonly ServiceRow[]])[] = [
  ['email', EMAIL_SERVICES],
  ['identity', IDENTITY_SERVICES],
  ['money', GLOBAL_MONEY_SERVICES],
  ['money', NORTH_AMERICAN_MONEY_SERVICES],
  ['money', EUROPEAN_MONEY_SERVICES],
  ['money', ASIA_PACIFIC_MONEY_SERVICES],
  ['money', BRAZILIAN_MONEY_SERVICES],
  ['government', GOVERNMENT_SERVICES],
  ['health', HEALTH_SERVICES],
  ['phone', PHONE_SERVICES],
  ['work', WORK_SERVICES],
  ['social', SOCIAL_SERVICES],
  ['shopping', SHOPPING_SERVICES],
  ['travel', TRAVEL_SERVICES],
  ['cloud', CLOUD_SERVICES],
  ['entertainment', ENTERTAINMENT_SERVICES],
  ['services', HOUSEHOLD_SERVICES],
];

/** Lines of space-separated patterns, in the syntax of `matchAddress`, that get a category but no name. */
export const DOMAIN_LISTS: readonly (readonly [SiteCategory, readonly string[]])[] = [
  ['identity', MAIL_HOST_DOMAINS],
  ['money', MONEY_DOMAINS],
  ['government', GOVERNMENT_DOMAINS],
  ['health', HEALTH_DOMAINS],
  ['phone', PHONE_DOMAINS],
  ['work', WORK_DOMAINS],
];
