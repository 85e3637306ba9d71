const WORKSPACES = '^(core|vault|agent|hub|app|browser|dev|test|bench|scripts)/';

/** Forbids `fromPath` every import from the repository that `allowedPaths` does not match. */
function allowOnly(name, fromPath, allowedPaths) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath },
    to: { path: WORKSPACES, pathNot: allowedPaths },
  };
}

export default {
  forbidden: [
    allowOnly('core-imports', '^core/', '^core/'),
    allowOnly('vault-imports', '^vault/', '^(vault|core)/'),
    allowOnly('agent-imports', '^agent/', '^(agent|vault|core)/'),
    // The hub has no link code, so its relay cannot open what it carries.
    allowOnly('hub-imports', '^hub/', [
      '^hub/',
      '^core/src/(contract|control-channel|format|ports|rules)/',
    ]),
    allowOnly('app-imports', '^app/', '^(app|core|vault)/'),
    allowOnly('browser-imports', '^browser/', '^(browser|app|core)/'),
    {
      name: 'vault-only-for-phone-storage',
      severity: 'error',
      from: { path: '^app/', pathNot: '^app/src/(features|phone)/storage-mode/' },
      to: { path: '^vault/' },
    },
    {
      name: 'no-node-built-ins',
      severity: 'error',
      from: { path: '^(core|vault|app|browser)/src/' },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'portable-without-react',
      severity: 'error',
      from: { path: '^(core|vault)/' },
      to: { path: 'node_modules/@?(react|expo)' },
    },
    {
      name: 'screens-without-phone-adapters',
      severity: 'error',
      from: { path: '^(app/src|browser)/', pathNot: '^app/src/phone/' },
      to: { path: '^app/src/phone/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^app/(android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
