/** The features of the server and of the app. A feature may import only from the rows above its own. */
const featureOrder = {
  server: [
    ['notifications'],
    ['customers', 'rates'],
    ['membership'],
    ['recipients'],
    ['sign-in', 'activity', 'settlement'],
    ['rewards', 'jars', 'partner-codes', 'allowances', 'live'],
    ['identity', 'transfers', 'cards'],
    ['plans', 'documents', 'cases', 'books'],
    ['receiving', 'family'],
    ['partner-events', 'banks', 'leaving'],
    ['reconciliation'],
    ['operators'],
  ],
  mobile: [
    ['connection', 'language'],
    ['confirmation'],
    ['membership', 'recipients', 'partner-codes'],
    [
      'sign-in',
      'notifications',
      'allowances',
      'receiving',
      'rewards',
      'jars',
      'rates',
      'documents',
      'cases',
    ],
    ['identity', 'activity', 'cards', 'settings'],
    ['transfers', 'family', 'overview'],
    ['plans', 'banks'],
    ['leaving'],
    ['home', 'shell'],
  ],
};

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

function featureRules([workspace, rows]) {
  const folder = `^${workspace}/src/features/`;
  const features = (names) => `${folder}(${names.join('|')})/`;
  return [
    forbid(
      `every-${workspace}-feature-is-ordered`,
      { path: folder, pathNot: features(rows.flat()) },
      {},
    ),
    ...rows.map((row, index) =>
      forbid(
        `${workspace}-features-import-in-order-${index}`,
        { path: features(row) },
        { path: folder, pathNot: features(['$1', ...rows.slice(0, index).flat()]) },
      ),
    ),
  ];
}

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('no-unresolved-imports', {}, { couldNotResolve: true }),

    forbid('core-stands-alone', { path: '^core/' }, { path: '^(server|mobile|dev|test)/' }),
    forbid(
      'core-is-pure',
      { path: '^core/', pathNot: '\\.test\\.ts$' },
      { dependencyTypes: ['core'] },
    ),
    forbid('server-uses-only-core', { path: '^server/' }, { path: '^(mobile|dev|test)/' }),
    forbid('mobile-uses-only-core', { path: '^mobile/' }, { path: '^(server|dev|test)/' }),
    forbid('dev-needs-no-tests', { path: '^dev/' }, { path: '^test/' }),

    forbid(
      'foundations-know-no-feature',
      { path: '^(server|mobile)/src/(ledger|platform|ports|adapters|ui|api|device)/' },
      { path: '^$1/src/features/' },
    ),
    forbid(
      'only-entries-choose-adapters',
      { path: '^server/src/(features|ledger|platform|ports)/' },
      { path: '^server/src/adapters/' },
    ),
    forbid(
      'only-entries-choose-a-device',
      { path: '^mobile/src/(features|ui|api)/' },
      { path: '^mobile/src/device/(?!device\\.ts)' },
    ),
    forbid('the-kit-calls-no-server', { path: '^mobile/src/ui/' }, { path: '^mobile/src/api/' }),

    ...Object.entries(featureOrder).flatMap(featureRules),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(mobile|server)/dist/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
