const fold = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[_/]/g, ' ')
    .toLowerCase();

/** The items whose text holds every typed word, whatever the letter case or accents. */
export function search(items, query, textOf) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = fold(textOf(item));
    return words.every(word => text.includes(word));
  });
}
