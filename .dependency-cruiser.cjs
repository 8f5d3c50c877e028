const server = (folders) => `^apps/server/src/(${folders})/`;
const app = (folders) => `^apps/mobile/src/(${folders})/`;

const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from }, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', '', { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('apps-stay-apart', '^apps/([^/]+)/', { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid('packages-know-no-app', '^packages/', { path: '^apps/' }),
    forbid('contract-knows-no-client', '^packages/contract/', { path: '^packages/client/' }),

    forbid('only-the-cli-wires', server('(?!cli)[^/]+'), { path: server('cli') }),
    forbid('features-know-no-transport', server('features'), { path: server('http|socket|demo') }),
    forbid('lower-layers-know-no-feature', server('policy|db|services|geo'), {
      path: server('features|http|socket|demo'),
    }),
    forbid('db-knows-no-policy', server('db'), { path: server('policy') }),

    forbid('features-know-no-route-files', app('features'), { path: app('app') }),
    forbid('shared-parts-know-no-feature', app('ui|platform|session'), {
      path: app('features|app'),
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    includeOnly: '^(apps|packages)/[^/]+/src/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
