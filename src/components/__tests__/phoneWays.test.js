import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform, ScrollView, TextInput, View } from 'react-native';
import { confirm, dropQuestion } from '../../stores/confirm';
import { hideToast, showToast } from '../../stores/toast';
import '../../utils/i18n';
import Button from '../Button';
import Dialog, { ConfirmHost } from '../Dialog';
import FormScroll from '../FormScroll';
import TextField from '../TextField';
import ToastHost from '../ToastHost';

const onIos = Platform.OS === 'ios';
const modals = () => screen.UNSAFE_queryAllByType(Modal);
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  act(dropQuestion);
  act(hideToast);
  jest.restoreAllMocks();
});

test('a dialog turns with the phone, and on iOS waits for the one that it replaces', () => {
  const dialog = (title) => (
    <View>
      <Dialog key={title} visible title={title} />
    </View>
  );
  render(dialog('First'));
  wait(1000);
  expect(modals()[0].props.supportedOrientations).toContain('landscape');

  screen.rerender(dialog('Second'));
  wait(100);
  expect(modals()).toHaveLength(onIos ? 0 : 1);
  wait(200);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a question asked from a dialog opens inside it', async () => {
  render(
    <>
      <Dialog visible title="Password" />
      <ConfirmHost />
    </>,
  );
  wait(1000);
  let agreed;
  act(() => void (agreed = confirm({ title: 'Leave?', confirmLabel: 'Yes' })));
  wait(1000);
  expect(modals()).toHaveLength(2);
  fireEvent.press(within(modals()[0]).getByRole('button', { name: 'Yes' }));
  expect(await agreed).toBe(true);
  expect(screen.getByText('Password')).toBeOnTheScreen();
});

test('errors and toasts are announced once: by a call on iOS, and as live regions on Android', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  const form = (value) => (
    <>
      <TextField label="Score" value={value} error="The maximum is 10." />
      <ToastHost />
    </>
  );
  render(form('12'));
  screen.rerender(form('123'));
  act(() => showToast('Saved.'));
  const said = announce.mock.calls.map(([text]) => text);
  expect(said).toEqual(onIos ? ['Score. The maximum is 10.', 'Saved.'] : []);
  expect(screen.getByText('The maximum is 10.')).toHaveProp('aria-live', 'assertive');
});

test('on iOS a number pad has Done, and the field in use rises above the keyboard', () => {
  render(
    <FormScroll>
      <TextField label="Score" inputMode="decimal" />
    </FormScroll>,
  );
  const doneKey = screen.getByLabelText('Score').props.inputAccessoryViewButtonLabel;
  expect(doneKey).toBe(onIos ? 'Done' : undefined);

  const field = { measureLayout: (_within, tell) => tell(0, 600, 300, 96) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const scroll = screen.UNSAFE_getByType(ScrollView);
  const { scrollTo } = scroll.instance;
  fireEvent(scroll, 'layout', { nativeEvent: { layout: { height: 800 } } });
  expect(scrollTo).not.toHaveBeenCalled();
  fireEvent(scroll, 'layout', { nativeEvent: { layout: { height: 400 } } });
  expect(scrollTo.mock.calls).toEqual(onIos ? [[{ y: 320 }]] : []);
});

test('a double tap presses one button twice, and not another that has come under the finger', () => {
  const pressed = [];
  render(
    ['A', 'B'].map((name) => <Button key={name} label={name} onPress={() => pressed.push(name)} />),
  );
  const tap = (name, timestamp, pageX = 100) =>
    fireEvent.press(screen.getByText(name), {
      currentTarget: name,
      nativeEvent: { timestamp, pageX, pageY: 100 },
    });
  tap('A', 0);
  tap('A', 150);
  tap('B', 300);
  expect(pressed).toEqual(['A', 'A']);
  tap('B', 450, 200);
  tap('A', 1000, 200);
  expect(pressed).toEqual(['A', 'A', 'B', 'A']);
});
