import { expect, test } from './support/app';
import { startCards, withDueBoxes } from './support/cards';

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test.describe(`with motion set to ${reducedMotion}`, () => {
    test.use({ reducedMotion });

    test(`the card flip is ${moves ? 'shown' : 'left out'}`, async ({ page, app }) => {
      await app.open({ rows: withDueBoxes([1]) });
      await startCards(page);
      const card = await page.getByTestId('card-front').locator('..').elementHandle();
      const turns = await card.evaluateHandle((node) => {
        const seen = [];
        new MutationObserver(() => seen.push(node.style.transform)).observe(node, {
          attributes: true,
        });
        return seen;
      });
      await page.getByTestId('card-front').click();
      await page.getByTestId('card-known').click();
      await expect(page.getByTestId('card-summary')).toBeVisible();
      expect((await turns.jsonValue()).some((turn) => turn !== 'scaleX(1)')).toBe(moves);
    });
  });
}
