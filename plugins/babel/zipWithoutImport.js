/** Hermes refuses zip.js's `import(codecURI)`, which loads only codecs that this app never names. */
module.exports = function zipWithoutImport({ template }) {
  return {
    visitor: {
      Import({ parentPath }, { filename }) {
        if (!filename.includes('@zip.js') || parentPath.get('arguments.0').isStringLiteral())
          return;
        parentPath.replaceWith(
          template.expression.ast`Promise.reject(new Error('External codecs are not bundled'))`,
        );
      },
    },
  };
};
