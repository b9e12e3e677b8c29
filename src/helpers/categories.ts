import type { IconName } from './icons';

/** Each key is also the name of the category's colour. */
export const CATEGORY_DISPLAY = {
  person: { label: 'Person', pluralLabel: 'People', icon: 'walk' },
  vehicle: { label: 'Vehicle', pluralLabel: 'Vehicles', icon: 'car-pickup' },
  animal: { label: 'Animal', pluralLabel: 'Animals', icon: 'horse-variant' },
  other: { label: 'Other', pluralLabel: 'Other', icon: 'motion-outline' },
} as const satisfies Record<
  string,
  { label: string; pluralLabel: string; icon: IconName }
>;
