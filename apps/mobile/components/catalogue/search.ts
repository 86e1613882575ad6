import { foldForSearch, type Catalogue, type CatalogueService } from '@foyer/domain';

/** The services that mention every word typed, those named by them first. */
export function searchServices(
  { services, categories }: Catalogue,
  text: string,
): CatalogueService[] {
  const words = foldForSearch(text).split(/\s+/);
  const mentionsAll = (...texts: string[]): boolean => {
    const folded = foldForSearch(texts.join(' '));
    return words.every((word) => folded.includes(word));
  };
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));

  return services
    .filter(({ name, summary, description, categoryId }) =>
      mentionsAll(name, summary, description, categoryNames.get(categoryId) ?? ''),
    )
    .sort((a, b) => Number(mentionsAll(b.name)) - Number(mentionsAll(a.name)));
}
