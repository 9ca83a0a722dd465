export const main = (page) => page.getByRole('main');

export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const textbox = (within, name) => within.getByRole('textbox', { name, exact: true });

/** Home stays mounted under every screen, so text is looked for in the screen in view alone. */
export const shown = (page, text) => main(page).getByText(text).first();
