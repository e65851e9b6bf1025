/** Expo fixes the router's base path at build time. Read from `<base>`, one build fits any path. */
module.exports = function baseUrlFromPage({ template }) {
  return {
    visitor: {
      MemberExpression(path) {
        if (!path.matchesPattern('process.env.EXPO_BASE_URL')) return;
        path.replaceWith(
          template.expression.ast`new URL('.', document.baseURI).pathname.slice(0, -1)`,
        );
      },
    },
  };
};
