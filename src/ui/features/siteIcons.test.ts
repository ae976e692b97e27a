import { SERVICE_TABLES } from '../../domain/site/tables/allServices';
import siteIcons from './siteIcons.json';

it('bundles exactly the icons that the catalogue names', () => {
  const slugs = SERVICE_TABLES.flatMap(([, rows]) => rows.flatMap(([, , iconSlug]) => iconSlug ?? []));

  expect(new Set(Object.keys(siteIcons))).toEqual(new Set(slugs));
});
