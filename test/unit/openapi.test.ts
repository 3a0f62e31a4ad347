import { describe, expect, test } from 'vitest';

import { buildOpenApiDocument } from '@/lib/openapi/document';

import { listRoutes } from '../api/route-list';

const routes = await listRoutes();
const operations = Object.entries(buildOpenApiDocument().paths ?? {}).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    path,
    routeName: `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, '[$1]')}`,
  })),
);

describe('OpenAPI document', () => {
  test('has exactly the methods that the route files export', async () => {
    const routeNames = routes.map(({ method, pattern }) => `${method} ${pattern}`);

    expect(operations.map(({ routeName }) => routeName).sort()).toEqual(routeNames.sort());
  });

  test('declares every parameter of each path template', () => {
    for (const { path, parameters = [] } of operations) {
      const pathParameters = parameters.filter((parameter) => parameter.in === 'path');

      expect(
        pathParameters.map(({ name }) => `{${name}}`),
        path,
      ).toEqual(path.match(/\{\w+\}/g) ?? []);
    }
  });

  test('gives each operation a unique operationId', () => {
    const operationIds = operations.map(({ operationId }) => operationId);

    expect(operationIds).toEqual([...new Set(operationIds)]);
  });
});
