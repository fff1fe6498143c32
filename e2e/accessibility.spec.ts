import { SCREENS } from './screens';
import { openScreen } from './screens/openScreen';
import { expectNoAccessibilityViolations, test } from './support/fixtures';

// Opening a browser window takes longer than checking a screen.
test.use({ reuseContext: true });

for (const screen of SCREENS) {
  test(`the ${screen.name} screen has no accessibility violations`, async ({ page, browser }) => {
    await openScreen(page, browser, screen, screen.states.content);

    await expectNoAccessibilityViolations(page);
  });
}
