import { MS_PER_SECOND } from '@chipless/core';
import type { NavigationProp, NavigationState, PartialState } from '@react-navigation/native';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { advanceSeconds, waitUntilIdle } from './eventLoop';
import { type Element, getLabel } from './labels';
import { os } from './os';
import type { StackRoutes } from '../src/navigation/types';

type Label = string | RegExp;

/** The topmost dialog, or else the whole app. */
function getReachableArea(): ReturnType<typeof within> {
  if (os.isLocked) throw new Error('The screen is locked');
  const dialog = screen.UNSAFE_root.findAll(({ type }) => String(type) === 'Modal').at(-1);
  return dialog ? within(dialog) : screen;
}

function getRole({ props }: Element): string | undefined {
  return props.role ?? props.accessibilityRole;
}

/** Several times faster than `getByRole`, which searches the subtree of every control. */
function getControl(label: Label, role?: string): Element {
  const listControls = (matcher: Label) =>
    getReachableArea()
      .queryAllByLabelText(matcher)
      .filter((element) => (role ? getRole(element) === role : getRole(element) !== undefined));
  const [control, ...others] = listControls(label);
  if (control && others.length === 0) return control;
  const labels = listControls(/./).map(getLabel);
  throw new Error(`Expected one control with the label ${label} among: ${labels.join(' | ')}`);
}

async function pressControl(label: Label, role?: string): Promise<void> {
  fireEvent.press(getControl(label, role));
  await waitUntilIdle();
}

/** Both taps arrive before the app renders again. */
async function doublePressControl(label: Label): Promise<void> {
  const control = getControl(label);
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await waitUntilIdle();
}

async function holdControl(label: Label, seconds: number): Promise<void> {
  const user = userEvent.setup({
    advanceTimers: (delayMs) => advanceSeconds(delayMs / MS_PER_SECOND),
  });
  await user.longPress(getControl(label), { duration: seconds * MS_PER_SECOND });
  await waitUntilIdle();
}

async function typeText(label: Label, text: string): Promise<void> {
  fireEvent.changeText(getReachableArea().getByLabelText(label), text);
  await waitUntilIdle();
}

function getRootNavigation(): NavigationProp<StackRoutes> {
  const [rootScreen] = screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation, {
    deep: false,
  });
  if (!rootScreen) throw new Error('No navigator is mounted');
  return rootScreen.props.navigation;
}

async function openScreen<Name extends keyof StackRoutes>(
  name: Name,
  params?: StackRoutes[Name],
): Promise<void> {
  getRootNavigation().dispatch({ type: 'NAVIGATE', payload: { name, params } });
  await waitUntilIdle();
}

async function goBack(): Promise<void> {
  getRootNavigation().goBack();
  await waitUntilIdle();
}

function getFocusedRouteName({
  routes,
  index = 0,
}: NavigationState | PartialState<NavigationState>): string {
  const { name, state } = routes[index]!;
  return state ? getFocusedRouteName(state) : name;
}

function getScreenName(): string {
  const name = getFocusedRouteName(getRootNavigation().getState());
  // A nested navigator has no state of its own until it leaves its first route.
  return name === 'Tabs' ? 'Home' : name;
}

export const controls = {
  getControl,
  pressControl,
  doublePressControl,
  holdControl,
  typeText,
  openScreen,
  goBack,
  getScreenName,
};
