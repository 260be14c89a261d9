const path = require("node:path");
const { getConfig } = require("expo/config");

const { name, slug, version, scheme, userInterfaceStyle } = getConfig(path.dirname(__dirname), {
  skipPlugins: true,
}).exp;

// This project only serves JavaScript, to a browser or to a development build of the app.
module.exports = { name, slug, version, scheme, userInterfaceStyle, platforms: ["ios", "web"] };
