module.exports = function babelConfig(api) {
  const forBrowser = api.caller((caller) => caller?.platform === 'web' && !caller.isDomComponent);

  return {
    presets: ['babel-preset-expo'],
    plugins: [
      './plugins/babel/zipWithoutImport',
      ...(forBrowser ? ['./plugins/babel/baseUrlFromPage'] : []),
    ],
  };
};
