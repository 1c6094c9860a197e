import { expect, test } from '@playwright/test';

import { createMidGame } from './screenshots/sampleGames';
import { launchGame, tapVisible } from './support/app';

const CONTROL_SELECTOR = 'input, button, [role=button], [role=tab], [role=radio], [role=switch]';
const MIN_TARGET_SIZE = 44;

/** The taps that lead from the Table to each state. */
const STATES = {
  table: [],
  menu: ['table-menu'],
  wheel: ['table-menu', 'menu-wheel'],
  paused: ['table-menu', 'menu-wheel', 'wheel-pause'],
  solo: ['table-menu', 'menu-mode', 'dialog-confirm'],
  settings: ['table-menu', 'menu-settings'],
  home: ['table-menu', 'menu-home'],
  setup: ['table-menu', 'menu-home', 'new-game', 'player-0-color'],
  damage: ['seat-2-name'],
  keypad: ['seat-2-name', 'manager-life'],
  counters: ['seat-2-name', 'manager-tab-counters', 'add-counter'],
  designations: ['seat-2-name', 'manager-tab-table'],
  more: ['seat-2-name', 'manager-tab-more', 'edit-seat'],
};

test.use({ viewport: { width: 360, height: 640 } });

for (const [name, testIds] of Object.entries(STATES)) {
  test(`every control in the ${name} state has a name and a 44 pt target`, async ({ page }) => {
    await launchGame(page, createMidGame());
    for (const testId of testIds) await tapVisible(page, testId);

    const controls = await page
      .locator(CONTROL_SELECTOR)
      .filter({ visible: true })
      .evaluateAll((elements: HTMLElement[]) =>
        elements.map((element) => ({
          name: element.ariaLabel ?? element.innerText,
          size: Math.min(element.offsetWidth, element.offsetHeight),
        })),
      );

    expect(controls.length).toBeGreaterThan(0);
    expect(controls.filter((control) => !control.name || control.size < MIN_TARGET_SIZE)).toEqual(
      [],
    );
  });
}
