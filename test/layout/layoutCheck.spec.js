import { expect, test } from '@playwright/test';
import { findLayoutProblems } from '../browser/support/layout.js';

const CASES = [
  ['passes text that wraps between words', '<p style="width: 8ch">Utrecht Neude</p>', []],
  [
    'passes text below the fold of a scroll view',
    '<p style="width: 8ch; height: 1lh; overflow: auto">Utrecht Neude</p>',
    [],
  ],
  ['passes Chinese that wraps between characters', '<p style="width: 4ch">当前位置出发</p>', []],
  ['finds an empty page', '<p hidden>Utrecht</p>', ['no text is displayed']],
  ['finds a raw key', '<p>journey.unknownKey</p>', ['raw key: journey.unknownKey']],
  ['finds an unfilled placeholder', '<p>Pay {{price}}</p>', ['raw key: {{price}}']],
  [
    'finds text that is wider than its container',
    '<p style="width: 4ch">Utrecht</p>',
    ['overflows: Utrecht'],
  ],
  [
    'finds text that ends in an ellipsis',
    '<p style="width: 4ch; overflow: hidden; text-overflow: ellipsis">Utrecht</p>',
    ['overflows: Utrecht'],
  ],
  [
    'finds a line that is cut off',
    '<p style="width: 8ch; height: 1lh; overflow: hidden">Utrecht Neude</p>',
    ['clipped: Utrecht Neude'],
  ],
  [
    'finds a clipped input placeholder',
    '<p>To</p><input style="width: 4ch" placeholder="Station or stop">',
    ['clipped: Station or stop'],
  ],
  [
    'finds a break within a word',
    '<p style="width: 4ch; overflow-wrap: anywhere">Utrecht</p>',
    ['broken word: Utrecht'],
  ],
  [
    'finds a break within a time',
    '<p style="width: 3.5ch; overflow-wrap: anywhere">09:24</p>',
    ['broken word: 09:24'],
  ],
  [
    'finds texts that overlap',
    '<div>Utrecht</div><div style="margin-top: -1lh">Neude</div>',
    ['overlap: Utrecht | Neude'],
  ],
];

for (const [title, html, expectedProblems] of CASES) {
  test(`the layout check ${title}`, async ({ page }) => {
    await page.setContent(`<!doctype html><body style="font: 16px monospace">${html}</body>`);

    expect(await findLayoutProblems(page)).toEqual(expectedProblems);
  });
}
