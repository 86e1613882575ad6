import type { Catalogue, CatalogueService, CategoryIcon } from '@foyer/domain';
import type { Tone } from '../theme/tokens';

export const categoryIconMeta: Record<CategoryIcon, { label: string; tone: Tone }> = {
  bell: { label: 'Service bell', tone: 'brand' },
  broom: { label: 'Broom', tone: 'info' },
  bicycle: { label: 'Bicycle', tone: 'good' },
  car: { label: 'Car', tone: 'good' },
  paw: { label: 'Paw', tone: 'attention' },
  heart: { label: 'Heart', tone: 'bad' },
  barbell: { label: 'Barbell', tone: 'bad' },
  confetti: { label: 'Confetti', tone: 'info' },
  wine: { label: 'Wine glass', tone: 'bad' },
  'hand-heart': { label: 'Helping hand', tone: 'brand' },
  shirt: { label: 'Shirt', tone: 'info' },
  basket: { label: 'Basket', tone: 'attention' },
  package: { label: 'Parcel', tone: 'attention' },
  plant: { label: 'Plant', tone: 'good' },
  baby: { label: 'Baby', tone: 'info' },
  wrench: { label: 'Wrench', tone: 'attention' },
};

/** How a category's icon is drawn. The API takes any name, so an unknown one gets the bell. */
export function categoryLook(name: string | undefined): { icon: CategoryIcon; tone: Tone } {
  const icon = name && Object.hasOwn(categoryIconMeta, name) ? (name as CategoryIcon) : 'bell';
  return { icon, tone: categoryIconMeta[icon].tone };
}

export const categoryIconOf = (
  { categories }: Catalogue,
  service: CatalogueService | undefined,
): string | undefined => categories.find(({ id }) => id === service?.categoryId)?.icon;
