/** "Maria Kuznetsova" gives "MK". */
export function getInitials(name: string): string {
  const words = name.normalize("NFC").match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([firstCharacter = ""]) => firstCharacter.toUpperCase())
    .join("");
}
