/** Every check must hold whether or not its sample passwords have findings of their own. */
export const SAMPLE_PASSWORDS = [
  { strength: 'weak', passwords: ['sunshine', 'dragon12', 'monkey7', '123456'] },
  {
    strength: 'strong',
    passwords: ['tK7$wq2Rm#xH9vLe', 'Qd4nVu8sX!e2Lm7p', 'bZ3@hY6fJ#c8Ns5w', 'Gx9!rT2kP$m4Vd7q'],
  },
];

const SITE_NAMES = ['Alder', 'Birch', 'Cedar', 'Dogwood'];

/** Returns a Chrome CSV row for each of up to four `passwords`, named Alder, Birch, Cedar and Dogwood. */
export function buildChromeRows(passwords: (string | undefined)[]): string[] {
  return SITE_NAMES.slice(0, passwords.length).map(
    (name, index) => `${name},https://${name.toLowerCase()}.example/,sam.k,${passwords[index]},`,
  );
}
