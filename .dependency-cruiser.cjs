const TEST_FILE = '\\.test\\.ts$';

function forbidImport(name, from, to) {
  return { name, severity: 'error', from: { path: from, pathNot: TEST_FILE }, to: { path: to } };
}

/** The import rules of docs/architecture.md. */
module.exports = {
  forbidden: [
    forbidImport(
      'production-imports-no-tooling',
      '^(core|catalog|server|backoffice|mobile)/',
      '^(dev|test|bench)/',
    ),
    forbidImport('core-imports-no-workspace', '^core/', '^(catalog|server|backoffice|mobile)/'),
    forbidImport('catalog-imports-only-core', '^catalog/', '^(server|backoffice|mobile)/'),
    forbidImport('server-imports-no-client', '^server/', '^(backoffice|mobile)/'),
    forbidImport('backoffice-imports-only-core', '^backoffice/', '^(catalog|server|mobile)/'),
    forbidImport('mobile-imports-only-core', '^mobile/', '^(catalog|server|backoffice)/'),
    forbidImport(
      'routers-use-services',
      '^server/src/routers/',
      '^server/src/db/|node_modules/(kysely|pg)/',
    ),
    forbidImport(
      'services-know-no-http',
      '^server/src/(services|db)/',
      '^server/src/(routers|http)/',
    ),
    forbidImport('db-knows-no-services', '^server/src/db/', '^server/src/services/'),
    forbidImport('only-entries-import-adapters', '^mobile/src/(?!device/)', '^mobile/src/device/'),
    forbidImport(
      'logic-imports-no-ui',
      '^mobile/src/(lib|services|stores)/',
      '^mobile/src/(app|screens|components|hooks)/',
    ),
    forbidImport(
      'hooks-import-no-ui',
      '^mobile/src/hooks/',
      '^mobile/src/(app|screens|components)/',
    ),
    forbidImport(
      'components-import-no-screens',
      '^mobile/src/components/',
      '^mobile/src/(app|screens)/',
    ),
    {
      name: 'ui-uses-hooks-for-data',
      severity: 'error',
      from: { path: '^mobile/src/(app|screens|components)/' },
      to: { path: '^mobile/src/(services|stores)/', dependencyTypesNot: ['type-only'] },
    },
    {
      name: 'portable-code-imports-no-node',
      severity: 'error',
      from: { path: '^(core|mobile|backoffice)/src/', pathNot: TEST_FILE },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    { name: 'no-unresolved', severity: 'error', from: {}, to: { couldNotResolve: true } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[a-z]+/(dist|\\.expo|\\.cache)/' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
