module.exports = (api) => {
  const underJest = api.caller((caller) => caller?.bundler === 'jest');
  // A test loads only the screens that it opens.
  const lazyImports = underJest && ((path) => /^\.\/\w+\/\w+(Screen|Navigator)$/.test(path));
  return { presets: [['babel-preset-expo', { lazyImports }]] };
};
