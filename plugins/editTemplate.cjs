/**
 * Replaces the one place in a generated file that matches `pattern`. Any other count means that Expo's template has
 * changed, and prebuild stops, since a silent miss would show only as an app that does not build or start.
 *
 * @param {string} contents
 * @param {{ plugin: string, file: string, pattern: RegExp, replacement: string }} edit
 */
module.exports = function editTemplate(contents, { plugin, file, pattern, replacement }) {
  const count = contents.match(new RegExp(pattern, 'g'))?.length ?? 0;
  if (count !== 1) {
    throw new Error(
      `${plugin} expected ${pattern} once in ${file}, and found it ${count} times. It was written for the template of Expo SDK 54: update it or take it out, as docs/phones.md describes.`,
    );
  }
  return contents.replace(pattern, replacement);
};
