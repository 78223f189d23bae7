import { parseSync, transformFileSync, traverse } from '@babel/core';
import { expect, test } from '@jest/globals';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/*
 * On a phone, a worklet that calls a plain function crashes; in a browser it
 * runs. So compile the source as Metro does for a phone, React Compiler
 * included, and read what each worklet calls.
 */

const LIBRARY_WORKLETS = ['measure', 'scheduleOnRN', 'scrollTo', 'withTiming'];
const METRO = {
  name: 'metro',
  bundler: 'metro',
  platform: 'ios',
  isDev: true,
  supportsReactCompiler: true,
};

/** The names of the functions that are marked as worklets. */
function markedIn(file) {
  const names = [];
  traverse(parseSync(readFileSync(file, 'utf8'), { filename: file }), {
    Function({ node, parent }) {
      const isMarked = node.body.directives?.some(
        ({ value }) => value.value === 'worklet',
      );
      if (isMarked) names.push((node.id ?? parent.id)?.name);
    },
  });
  return names;
}

/** What the compiled worklets call, or were handed by the compiler to call. */
function calledIn(file) {
  const { code } = transformFileSync(file, { caller: METRO });
  const names = [];
  for (const [, literal] of code.matchAll(
    /_init_data=\{code:("(?:[^"\\]|\\.)*")/g,
  )) {
    traverse(parseSync(JSON.parse(literal), { configFile: false }), {
      ReferencedIdentifier({ node: { name }, key }) {
        if (key === 'callee' || name.startsWith('_temp')) names.push(name);
      },
    });
  }
  return names;
}

test('worklets call only worklets', () => {
  const files = ['components', 'utils']
    .flatMap(folder =>
      readdirSync(folder, { recursive: true }).map(file => join(folder, file)),
    )
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .filter(file =>
      /worklet|reanimated|gesture-handler/.test(readFileSync(file, 'utf8')),
    );
  const onUiThread = files.filter(
    file => !readFileSync(file, 'utf8').includes('disableReanimated: true'),
  );
  const callable = [...LIBRARY_WORKLETS, ...files.flatMap(markedIn)];
  const called = onUiThread.flatMap(calledIn);

  expect(called).toEqual(expect.arrayContaining(['begin', 'zoneAt', 'clamp']));
  expect(called.filter(name => !callable.includes(name))).toEqual([]);
});
