import type { ServiceRow } from './serviceRow';

export const GOVERNMENT_SERVICES: readonly ServiceRow[] = [['IRS', 'irs.gov']];
