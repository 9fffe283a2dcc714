const { getDefaultConfig } = require("expo/metro-config");

const upstreamTransformer = require(getDefaultConfig(__dirname).transformer.babelTransformerPath);

/** Lets the app import a Markdown file as its text, so that Help and the manual are the same pages. */
module.exports = {
  ...upstreamTransformer,
  transform: (file) =>
    upstreamTransformer.transform(
      file.filename.endsWith(".md") ? { ...file, src: `export default ${JSON.stringify(file.src)};` } : file,
    ),
};
