import path from 'node:path';
import {
  act,
  cleanupAsync,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Modal, Platform, RefreshControl, ScrollView } from 'react-native';
import { phone as device } from '../../../mobile/src/device/phone';
import { Providers } from '../../../mobile/src/providers';
import { requestsUnderWay } from '../system/network';
import { apiUrl } from './outside';

const routes = getMockContext(path.join(__dirname, '../../../mobile/src/app'));
// Compiled now, which with a cold cache takes longer than any step would wait.
for (const route of routes.keys()) routes(route);

/** An open sheet takes every touch. */
function inReach() {
  const sheet = screen.UNSAFE_queryByType(Modal);
  return sheet ? within(sheet) : screen;
}

/** A phone draws no text outside a `Text`, and the test renderer does not mind it. */
const looseTextIn = ({ type, children }) =>
  (children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return looseTextIn(child);
    return type === 'View' ? [child] : [];
  });

async function control(role, name, state?) {
  const found = await waitFor(() => inReach().getByRole(role, { name, ...state }));
  expect([screen.toJSON()].flat().flatMap(looseTextIn)).toEqual([]);
  return found;
}

// On iOS only its selected state tells a tab from a button of the same name.
const tabs = (wanted) =>
  screen
    .getAllByRole(Platform.OS === 'ios' ? 'button' : 'tab', wanted)
    .filter(({ props }) => props.accessibilityState.selected !== undefined);

const findTab = (name) =>
  waitFor(() => {
    const found = tabs({ name });
    expect(found.length).toBe(1);
    return found[0];
  });

const field = (label) => waitFor(() => inReach().getByLabelText(label));
const touch = (view) => fireEventAsync.press(view, { nativeEvent: {} });
const press = async (role, name) => touch(await control(role, name, { disabled: false }));
const measure = (view, height) =>
  fireEventAsync(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });

/**
 * The app, in the words of someone holding a phone. Each step waits for what it needs, and screens
 * further down the stack are ignored.
 */
export const phone = {
  device,
  control,
  field,
  press,
  tap: (name) => press('button', name),
  findTab,
  tab: async (name) => touch(await findTab(name)),
  type: async (label, text) => fireEventAsync.changeText(await field(label), text),
  sees: (words) => screen.findAllByText(words, { exact: false }),
  doesNotSee: (words) => expect(screen.queryAllByText(words, { exact: false })).toHaveLength(0),

  goBack: async () => await act(async () => router.back()),
  close: cleanupAsync,

  /** A cold start. Not by `renderRouter`, whose fake timers would time out every real request. */
  async open() {
    await cleanupAsync();
    await renderAsync(
      <Providers apiUrl={apiUrl} device={device}>
        <ExpoRoot context={routes} location="/" />
      </Providers>,
    );
  },

  async pick(label, option) {
    await phone.tap(new RegExp(`^${label}: `));
    await touch(await screen.findByText(option));
  },

  pullToRefresh: () => fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  isRefreshing: () => screen.UNSAFE_getByType(RefreshControl).props.refreshing,

  /** A virtual list takes no touch until it and its rows are measured, and here nothing is. */
  async layOutList() {
    const list = await waitFor(() =>
      screen.root.find(
        ({ type, props }) => type === ScrollView && props.onLayout && props.onScroll,
      ),
    );
    await measure(list, 700);
    const rows = list.findAll(({ type, props }) => type === 'View' && props.onLayout);
    for (const row of rows) await measure(row, 70);
    await waitFor(() => expect(list.findAllByProps({ pointerEvents: 'none' })).toHaveLength(0));
  },

  /** Waits until no request is under way, so that only a new one can bring news. */
  async settle() {
    // At several looks in a row, since an answer is drawn later and may set off another request.
    const looks = [];
    await waitFor(() => {
      looks.push(requestsUnderWay());
      expect(looks.slice(-3)).toEqual([0, 0, 0]);
    });
  },
};
