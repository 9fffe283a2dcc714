// The product has one version, and app.json holds the rest.
module.exports = ({ config }) => ({ ...config, version: require("../package.json").version });
