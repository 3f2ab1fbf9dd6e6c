function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Reports whether `text` contains `searchText`, ignoring case and accents. */
export function includesSearchText(text: string, searchText: string): boolean {
  return foldText(text).includes(foldText(searchText.trim()));
}
