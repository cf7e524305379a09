/** The first letters of the first and the last name: "Ana de Souza" gives "AS". */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.normalize().trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}
