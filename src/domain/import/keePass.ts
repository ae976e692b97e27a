/** Matches a placeholder for a field of another KeePass entry, such as `{REF:P@I:<uuid>}`. */
const FIELD_REFERENCE_PATTERN = /\{REF:[TUPANI]@[TUPANIO]:/i;

/** The name that KeePassXC 2.7 gives the group in each of its languages. The export has no other marker. */
const RECYCLE_BIN_NAMES: ReadonlySet<string> = new Set([
  'Recycle Bin',
  'Cestino',
  'Corbeille',
  'Coș de gunoi',
  'Çöp kutusu',
  'Keranjang Sampah',
  'Kosz',
  'Koš',
  'Koš za smeće',
  'Kôš',
  'Kuka',
  'Lixeira',
  'Papelera',
  'Paperera',
  'Papierkorb',
  'Papirkurv',
  'Papperskorg',
  'Prullenbak',
  'Prügikast',
  'Reciclagem',
  'Roskakori',
  'Šiukšlinė',
  'Κάδος Ανακύκλωσης',
  'Корзина',
  'Корпа за отпатке',
  'Кошче',
  'Смітник',
  'סל־מחזור',
  'سلة المهملات',
  'ප්\u200dරතිචක්\u200dරීකරණ බඳුන',
  'ถังขยะ',
  'အမှိုက်ပုံး',
  '휴지통',
  'ゴミ箱',
  '回收站',
  '回收桶',
]);

export function containsFieldReference(value: string): boolean {
  return FIELD_REFERENCE_PATTERN.test(value);
}

/** `groupPath` starts with the root group, whose child the recycle bin is: `Root/Recycle Bin/Work`. */
export function isInRecycleBin(groupPath: string): boolean {
  return RECYCLE_BIN_NAMES.has(groupPath.split('/')[1] ?? '');
}
