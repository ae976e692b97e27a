import type { ServiceRow } from './serviceRow';

export const PHONE_SERVICES: readonly ServiceRow[] = [['Verizon', 'verizon.com', 'verizon']];
