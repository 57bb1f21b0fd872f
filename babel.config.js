module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Bundles only the Paper parts in use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
