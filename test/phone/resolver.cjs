const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

/** Also resolves packages that export only an `import` condition. Babel then transforms them. */
module.exports = (request, options) => {
  try {
    return resolveReactNative(request, options);
  } catch {
    return resolveReactNative(request, {
      ...options,
      conditions: [...(options.conditions ?? []), 'import'],
    });
  }
};
