/** Returns "D E L" for "DEL", so that a screen reader spells a code or number out. */
export function spellOut(code: string): string {
  return [...code].join(' ');
}
