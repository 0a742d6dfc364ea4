import { readdirSync } from 'node:fs';

import { ROUTE_ACCESS } from './route-access';

it('lists every route, since an unlisted one would be open to everyone', () => {
  const routeNames = readdirSync('src/app', { recursive: true })
    .filter((filePath) => /^[^_+].*\.tsx$/.test(filePath))
    .map((filePath) => filePath.replace(/\.tsx$/, '').replace(/^(\(\w+\))\/.*/, '$1'));

  expect(Object.keys(ROUTE_ACCESS).sort()).toEqual([...new Set(routeNames)].sort());
});
