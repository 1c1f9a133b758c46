/** Server features, lowest first. Each may use only those in the rows above its own. */
const serverLayers = [
  ['notifications'],
  ['sign-in', 'membership'],
  ['challenges'],
  ['live', 'identity', 'accounts', 'recipients', 'inbox', 'security'],
  ['transfers', 'cards', 'rewards'],
  ['plans', 'documents', 'cases'],
  ['receiving'],
  ['family', 'partner-events'],
  ['leaving'],
  ['operators'],
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const features = (names) => `^server/src/features/(${names.join('|')})/`;

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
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

    forbid(
      'every-feature-has-a-layer',
      { path: '^server/src/features/', pathNot: features(serverLayers.flat()) },
      {},
    ),
    ...serverLayers.map((layer, height) =>
      forbid(
        `features-depend-one-way-${height}`,
        { path: features(layer) },
        {
          path: '^server/src/features/',
          pathNot: features(['$1', ...serverLayers.slice(0, height).flat()]),
        },
      ),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^mobile/dist/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
