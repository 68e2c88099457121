import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

/** Roles, labels and contrast. The rules on a web page's structure do not apply to an app. */
const RULE_IDS = [
  'aria-allowed-attr',
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'aria-valid-attr-value',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

/** Returns one line for each element of the current screen that breaks an accessibility rule. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(
    (ruleIds) =>
      (window as unknown as { axe: typeof Axe }).axe.run({ runOnly: ruleIds, resultTypes: ['violations'] }),
    RULE_IDS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, any, all, none }) =>
        `${id}: ${[...any, ...all, ...none][0]?.message} in ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    ),
  );
}
