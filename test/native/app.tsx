import { jest } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppRegistry, DeviceEventEmitter, Dimensions } from "react-native";

export const STATUS_BAR = 59;

const registration = jest.spyOn(AppRegistry, "registerComponent");
jest.requireActual("../../index");
const Root = registration.mock.calls.findLast(([name]) => name === "main")[1]();

export const nativeViews = (type) => screen.UNSAFE_root.findAll((view) => view.type === type);

const isLayer = ({ type }) => type === "Modal" || type === "RNSFullWindowOverlay";
const isInsetProvider = ({ type }) => type === "RNCSafeAreaProvider";

/** Only the outermost provider of the window or of a layer reaches under the status bar. */
function topInsetOf({ parent }) {
  if (!parent || isLayer(parent)) return STATUS_BAR;
  return isInsetProvider(parent) ? 0 : topInsetOf(parent);
}

const measured = new WeakSet();

/** Nothing lays views out here, so each new one is told that it fills the window. */
function measureNewViews() {
  const frame = { x: 0, y: 0, ...Dimensions.get("window") };
  for (const view of screen.UNSAFE_root.findAll(({ type }) => typeof type === "string")) {
    if (measured.has(view)) continue;
    measured.add(view);
    view.props.onLayout?.({ nativeEvent: { layout: frame }, persist() {} });
    view.props.onInsetsChange?.({
      nativeEvent: { frame, insets: { top: topInsetOf(view), right: 0, bottom: 34, left: 0 } },
    });
  }
}

/** Each round draws the views that waited for the size of those round them. */
async function settle() {
  for (let round = 0; round < 5; round++) {
    await act(() => jest.advanceTimersByTimeAsync(120));
    await act(async () => measureNewViews());
  }
}

export async function launch(size) {
  const window = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  render(<Root />);
  await settle();
}

/** The last control of that name, which is the one in the top layer. */
export const control = (label) => screen.getAllByLabelText(label).at(-1);

export async function tap(...labels) {
  for (const label of labels) {
    fireEvent.press(control(label));
    await settle();
    refuseBareText();
  }
}

/** Sends what a device does as its keyboard takes this height. */
export async function setKeyboard(height) {
  const window = Dimensions.get("window");
  const endCoordinates = { screenX: 0, screenY: window.height - height, width: window.width, height };
  for (const phase of ["Will", "Did"])
    await act(async () =>
      DeviceEventEmitter.emit(`keyboard${phase}${height ? "Show" : "Hide"}`, { endCoordinates }),
    );
}

/** A browser draws text outside a Text, and a device does not. */
function refuseBareText() {
  const bare = screen.UNSAFE_root.findAll(({ children }) =>
    children.some((child) => typeof child === "string"),
  )
    .filter((holder) => nativeViewRound(holder).type !== "Text")
    .flatMap(({ children }) => children.filter((child) => typeof child === "string"));
  if (bare.length > 0) throw new Error(`Text outside a Text: ${bare.join(", ")}`);
}

const nativeViewRound = (node) => (typeof node.type === "string" ? node : nativeViewRound(node.parent));
