import { botSamples } from '../__tests__/text/botSamples';
import { expect, test } from './support';
import { detailOf } from './support/detail';

const REVIEW = `> [!TIP]
> Press <kbd>Ctrl</kbd>+<kbd>R</kbd> to run it 10<sup>6</sup> times.[^1]

Broken by 3f9c2ab, see GH-7. <sub>Posted by a script</sub>

\`\`\`ts
// Renew first
const session: Session = await renew(token, { retries: 3, backoff: 'exponential' });
\`\`\`

\`\`\`suggestion
return session.id;
\`\`\`

<table><tr><th rowspan="2">Case</th><th colspan="2">Time</th></tr>
<tr><th>Before</th><th>After</th></tr>
<tr><td>登录过期后自动续期</td><td>2.5 s</td><td>0.1 s</td></tr></table>

| Setting | Owner | Meaning |
|---|---|---|
| \`maximumConcurrentConnections\` | **WWW_MANAGEMENT** | Internationalization notwithstanding |

[^1]: On a fast machine.`;

async function openPull(
  { app, github },
  body: string,
  comments: string[] = [],
) {
  const pull = github
    .addRepo('acme/app')
    .openPull({ by: 'me', title: 'Fix login', body });
  comments.forEach(comment => pull.comment('me', comment));
  await app.connect();
  await app.row('acme/app#1').getByText('Fix login').click();
}

/** Answers for every image on a `.test` host, and gives the requests for them. */
async function serveImages(page) {
  const requests = [];
  await page.route(/^https:\/\/\w+\.test\//, route => {
    const url = route.request().url();
    requests.push(route.request());
    const [width, height] = url.includes('px.')
      ? [16, 16]
      : url.includes('badges')
        ? [90, 20]
        : [650, 150];
    return route.fulfill({
      contentType: 'image/svg+xml',
      body: `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" rx="4" fill="#2da44e"/></svg>`,
    });
  });
  return requests;
}

/** Runs in the page. Gives the words in table cells that take more than one line, addresses aside. */
function brokenWords(root: Element) {
  const broken = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent;
    if (!node.parentElement.closest('[role=table]') || text.startsWith('http'))
      continue;
    for (const { 0: word, index } of text.matchAll(/[\w.%]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1) broken.push(word);
    }
  }
  return broken;
}

test('bots’ comments fit a small phone, with no word broken and each value under its heading', async ({
  app,
  github,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 6000 });
  const comments = Object.values(botSamples);
  await openPull({ app, github }, REVIEW, comments);
  const detail = detailOf(page);
  const texts = detail.getByTestId('markdown');
  await expect(texts).toHaveCount(1 + comments.length);
  const closed = texts.locator('[aria-expanded=false]');
  while (await closed.count()) await closed.first().click();

  await app.screenshot('markdown');
  await app.expectAccessible();
  expect(await detail.evaluate(brokenWords)).toEqual([]);
  expect(
    await texts.evaluateAll(all =>
      all
        .filter(text => text.scrollWidth > text.clientWidth)
        .map(text => text.textContent),
    ),
  ).toEqual([]);

  const edges = async (role, name) => {
    const { x, width } = await texts
      .first()
      .getByRole(role, { name, exact: true })
      .boundingBox();
    return [x, x + width].map(Math.round);
  };
  const before = await edges('cell', '2.5 s');
  const after = await edges('cell', '0.1 s');
  expect(await edges('columnheader', 'Before')).toEqual(before);
  expect(await edges('columnheader', 'After')).toEqual(after);
  expect(await edges('columnheader', 'Time')).toEqual([before[0], after[1]]);
});

test('one tap loads all images with no token, and icons stay in their lines', async ({
  app,
  github,
  page,
}) => {
  const requests = await serveImages(page);
  await openPull(
    { app, github },
    `${botSamples.sonar}\n\n![Shot](https://images.test/shot.png)\n\n${botSamples.renovate}`,
  );
  const load = page.getByRole('button', { name: /^Load 5 images/ });
  await expect(load).toBeVisible();
  expect(requests).toEqual([]);

  await load.click();
  await expect(page.getByRole('link', { name: 'Shot' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'confidence' })).toBeVisible();
  await page.getByText('Quality Gate passed').scrollIntoViewIfNeeded();
  await app.screenshot('markdown-images');
  const icon = await page
    .getByRole('img', { name: 'Passed', exact: true })
    .boundingBox();
  const words = await page.getByText('Quality Gate passed').boundingBox();
  expect(icon.height).toBe(16);
  expect(Math.abs(icon.y - words.y)).toBeLessThan(6);
  expect(new Set(requests.map(request => request.url())).size).toBe(5);
  expect(requests.filter(request => request.headers().authorization)).toEqual(
    [],
  );
  await app.expectAccessible();
});

test('an opened fold and its image survive scrolling, and open no other', async ({
  app,
  github,
  page,
}) => {
  await serveImages(page);
  const comments = Array.from(
    { length: 60 },
    (_, index) =>
      `<details><summary>Log ${index}</summary>\n\n![Shot ${index}](https://images.test/shot.png)\n</details>`,
  );
  await openPull({ app, github }, '', comments);
  await app.button('Log 0').click();
  await page.getByRole('button', { name: 'Shot 0' }).click();
  const image = page.getByRole('link', { name: 'Shot 0' });
  await expect(image).toBeVisible();

  const scrollUntil = (step: number, name: string) =>
    expect(async () => {
      await page.mouse.wheel(0, step);
      await expect(app.button(name)).toBeVisible({ timeout: 300 });
    }).toPass();
  await scrollUntil(3000, 'Log 59');
  await expect(image).toHaveCount(0);
  await expect(
    page.getByRole('button', { name: /^Log/, expanded: true }),
  ).toHaveCount(0);
  await scrollUntil(-3000, 'Log 0');
  await expect(image).toBeVisible();
});
