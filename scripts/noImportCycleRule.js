const { existsSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const { preProcessFile } = require('typescript');

/** An editor's ESLint process outlives a save, so each record has the modification time of its file. */
const importsByPath = new Map();

/** Returns the path of the TypeScript module that a relative `specifier` names, or else undefined. */
function resolveImport(importerPath, specifier) {
  if (!specifier.startsWith('.')) return undefined;
  const basePath = path.resolve(path.dirname(importerPath), specifier);
  return [`${basePath}.ts`, `${basePath}.tsx`].find(existsSync);
}

function listImportedPaths(filePath) {
  const modifiedAt = statSync(filePath, { throwIfNoEntry: false })?.mtimeMs;
  if (modifiedAt === undefined) return [];
  if (importsByPath.get(filePath)?.modifiedAt !== modifiedAt) {
    const { importedFiles } = preProcessFile(readFileSync(filePath, 'utf8'));
    const importedPaths = importedFiles.flatMap(({ fileName }) => resolveImport(filePath, fileName) ?? []);
    importsByPath.set(filePath, { modifiedAt, importedPaths });
  }
  return importsByPath.get(filePath).importedPaths;
}

/** Returns the chain of imports from `startPath` to `endPath`, or null when there is none. */
function findImportChain(startPath, endPath, visitedPaths) {
  if (startPath === endPath) return [endPath];
  if (visitedPaths.has(startPath)) return null;
  visitedPaths.add(startPath);
  for (const importedPath of listImportedPaths(startPath)) {
    const chain = findImportChain(importedPath, endPath, visitedPaths);
    if (chain) return [startPath, ...chain];
  }
  return null;
}

/** An ESLint rule like `import/no-cycle`, which ignores the imports of types. */
module.exports = {
  meta: { type: 'problem', schema: [], messages: { cycle: 'Import cycle: {{chain}}.' } },
  create(context) {
    const visitedPaths = new Set();
    function checkSource({ source }) {
      const importedPath = source && resolveImport(context.filename, source.value);
      const chain = importedPath && findImportChain(importedPath, context.filename, visitedPaths);
      if (!chain) return;
      const fileNames = chain.map((filePath) => path.basename(filePath));
      context.report({ node: source, messageId: 'cycle', data: { chain: fileNames.join(' → ') } });
    }
    return {
      ImportDeclaration: checkSource,
      ExportNamedDeclaration: checkSource,
      ExportAllDeclaration: checkSource,
    };
  },
};
