const { getDefaultConfig } = require('expo/metro-config');

/** Inline requires evaluate a module on first use, so a launch runs only what Home needs. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
