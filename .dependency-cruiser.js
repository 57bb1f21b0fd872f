// Imports point down this list only.
const LAYERS = ['shell', 'navigation', 'screens', 'features', 'hooks', 'store', 'services', 'ui', 'theme|i18n', 'lib'];

const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from }, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', '', { circular: true }),
    { ...forbid('no-cycles-between-features', '^src/features/[^/]+$', { circular: true }), scope: 'folder' },
    ...LAYERS.slice(1).map((layer, index) =>
      forbid(`${layer}-imports-upward`, `^src/(${layer})/`, {
        path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/`,
      }),
    ),
    forbid('stores-draw-nothing', '^src/store/', { path: '^src/ui/' }),
    forbid('lib-is-pure', '^src/lib/', { path: 'node_modules/(react|expo|@expo|@react|zustand)' }),
    forbid('app-ships-no-tooling', '^(src/|App|index)', { path: '^(fixtures|server|scripts|bench|e2e|__tests__)/' }),
    forbid('server-shares-only-the-contract', '^server/src/', { path: '^(src|fixtures)/' }),
    forbid('contract-stands-alone', '^contract/', { path: '^(src|server|fixtures)/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
