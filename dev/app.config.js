require("tsx/cjs");

const { name, slug, version, scheme, userInterfaceStyle } = require("../app.config.ts").default;

// This project only serves JavaScript, to a browser or to a development build of the app.
module.exports = { name, slug, version, scheme, userInterfaceStyle, platforms: ["ios", "web"] };
