const { readFileSync } = require('node:fs');
const { join } = require('node:path');

const PACKAGE = 'lucide-react-native';
const barrel = readFileSync(join(require.resolve(PACKAGE), `../../esm/${PACKAGE}.mjs`), 'utf8');

const FILE_OF_ICON = new Map(
  [...barrel.matchAll(/export \{(.+?)\} from '\.\/icons\/([\w-]+)\.mjs'/g)].flatMap(([, names, file]) =>
    [...names.matchAll(/default as (\w+)/g)].map(([, name]) => [name, file]),
  ),
);

/** Metro does not shake trees, so importing one icon by name would bundle all 1,800. This imports each from its own file. */
module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== PACKAGE || path.node.importKind === 'type') return;
      const icons = path.node.specifiers.filter(({ importKind }) => importKind !== 'type');
      path.replaceWithMultiple(
        icons.map(({ imported, local }) =>
          types.importDeclaration(
            [types.importDefaultSpecifier(local)],
            types.stringLiteral(`${PACKAGE}/icons/${FILE_OF_ICON.get(imported.name)}`),
          ),
        ),
      );
    },
  },
});
