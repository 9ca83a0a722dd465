import { fireEvent, screen } from '@testing-library/react-native/pure';

/** Presses a button, and waits for its handler to finish. */
export const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
