import fc from 'fast-check';
import { createContext, runInContext } from 'node:vm';
import { expect, it } from 'vitest';

import { splitBundle } from './split-bundle';

it('gives scripts that register every module in order, and then start the app once', () => {
    fc.assert(
        fc.property(fc.array(fc.string({ maxLength: 200 })), fc.integer({ min: 1, max: 6 }), (texts, count) => {
            const modules = texts.map((text) => `__d(function(){\nreturn ${JSON.stringify(text)}});`);
            const scripts = splitBundle([...modules, '__r(0);'].join('\n'), count);
            const calls = [];
            const page = createContext({ __d: (factory) => calls.push(factory()), __r: (id) => calls.push(id) });
            scripts.forEach((script) => runInContext(script, page));

            expect(calls).toEqual([...texts, 0]);
            expect(scripts.length).toBeLessThanOrEqual(count);
        }),
    );
});

it('cuts a bundle into scripts of about one size', () => {
    const bundle = '__d(function(){});\n'.repeat(400);
    const shares = splitBundle(bundle, 4).map((script) => script.length / bundle.length);
    expect(shares).toEqual(Array(4).fill(expect.closeTo(0.25, 1)));
});
