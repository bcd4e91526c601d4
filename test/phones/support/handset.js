import { expect } from '@playwright/test';

/** One of the page's phones: its app, its system bars and the controls beside it. */
export function handsetOn(page, phoneName) {
  const around = page.getByRole('region', { name: phoneName });
  const app = page.frameLocator(`iframe[name="${phoneName}"]`);
  const find = (role, name) => app.getByRole(role, { name, exact: true });
  // Screens that were left stay in the page, hidden.
  const text = (words) =>
    app.getByText(words, { exact: true }).and(app.locator(':visible:not([aria-hidden=true] *)'));
  const driveEnds = () =>
    expect(around.getByText('Drive finished')).toBeVisible({ timeout: 90_000 });

  return {
    app,
    find,
    text,
    sees: (words) => expect(text(words)).toBeVisible(),
    tap: (name, role = 'button') => find(role, name).click(),
    type: (name, value) => find('textbox', name).fill(value),
    snackbar: around.getByRole('status', { name: 'Snackbar' }),
    banner: around.getByRole('status', { name: 'Banner' }).getByRole('button'),
    lockScreen: around.getByRole('log', { name: 'Notifications' }).getByRole('button'),

    press: (name) => around.getByRole('button', { name }).click(),
    switchOn: (name) => around.getByRole('checkbox', { name }).check(),
    choose: (name, label) => around.getByRole('combobox', { name }).selectOption({ label }),
    driveEnds,

    async drive(fixes) {
      const recording = fixes.map((fix) => ({ ...fix, t: (fix.t - fixes[0].t) / 1000 + 10 }));
      await around.getByLabel('From a file').setInputFiles({
        name: 'drive.json',
        mimeType: 'application/json',
        buffer: Buffer.from(JSON.stringify({ fixes: recording })),
      });
      await driveEnds();
    },

    putCachedData: (queryKey, data) =>
      app
        .locator('body')
        .evaluate(
          (body, args) => window.kissmile.session.getState().account.cache.put(...args),
          [queryKey, data],
        ),

    /** How far down the map each corner of the route is drawn. */
    routeHeights: () =>
      app.getByTestId('route').evaluate(({ points }) => [...points].map(({ y }) => y)),
  };
}
