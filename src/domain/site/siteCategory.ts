const KEY_CATEGORIES = ['email', 'identity', 'money', 'government', 'health', 'phone', 'work'] as const;

/** `services` holds utilities, pharmacies, insurers, post, education and job boards. */
type EverydayCategory = 'social' | 'shopping' | 'travel' | 'cloud' | 'entertainment' | 'services';

export type SiteCategory = (typeof KEY_CATEGORIES)[number] | EverydayCategory;

const KEY_CATEGORY_SET: ReadonlySet<SiteCategory> = new Set(KEY_CATEGORIES);

/** Returns whether the accounts of `category` belong to the plan's first stage. */
export function isKeyCategory(category: SiteCategory): boolean {
  return KEY_CATEGORY_SET.has(category);
}
