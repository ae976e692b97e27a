import { writeFileSync } from 'node:fs';
import path from 'node:path';
import * as simpleIcons from 'simple-icons';
import { SERVICE_TABLES } from '../src/domain/site/tables/allServices';

// The package has thousands of icons, so only those that the catalogue names are copied into a data file.

const OUTPUT_PATH = path.join(__dirname, '../src/ui/features/siteIcons.json');

const iconBySlug = new Map(Object.values(simpleIcons).map((icon) => [icon.slug, icon]));

function getIconData(slug: string): { color: string; path: string } {
  const icon = iconBySlug.get(slug);
  if (icon === undefined) throw new Error(`simple-icons has no icon with the slug "${slug}".`);
  if (icon.license) throw new Error(`The icon "${slug}" has its own license: remove it from the catalogue.`);
  return { color: `#${icon.hex}`, path: icon.path };
}

const slugs = SERVICE_TABLES.flatMap(([, rows]) => rows.flatMap(([, , iconSlug]) => iconSlug ?? []));
const icons = Object.fromEntries(slugs.sort().map((slug) => [slug, getIconData(slug)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(icons, null, 2)}\n`);
