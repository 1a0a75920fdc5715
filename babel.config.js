module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    test: {
      // As under Metro, a module runs when it is first used.
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
      // Metro handles import() itself, and Jest cannot.
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  },
};
