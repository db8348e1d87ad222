import { afterEach, beforeEach, expect, it, jest } from "@jest/globals";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { en } from "../../src/i18n/en";
import { control, launch, nativeViews, setKeyboard, STATUS_BAR, tap } from "./app";

const TABLET = { width: 1180, height: 820 };
const PHONE = { width: 390, height: 844 };

const complaint = jest.fn();
const networkCall = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  complaint.mockClear();
  jest.spyOn(console, "error").mockImplementation(complaint);
  jest.spyOn(console, "warn").mockImplementation(complaint);
  Object.assign(globalThis, { fetch: networkCall, WebSocket: networkCall, XMLHttpRequest: networkCall });
});

afterEach(() => {
  expect(complaint.mock.calls).toEqual([]);
  expect(networkCall).not.toHaveBeenCalled();
});

const picturesIn = (view) =>
  view.findAll(({ type }) => type === "ViewManagerAdapter_ExpoImage").map(({ props }) => props.source[0].uri);

it("runs the demo's control room on a tablet", async () => {
  await launch(TABLET);
  await tap("Try demo", "Unpin Webcam", "Pin Webcam");
  expect(control("Unpin Webcam")).toBeOnTheScreen();
  expect(control("Show Webcam")).toBeChecked();
  await tap("Show Webcam");
  expect(control("Show Webcam")).not.toBeChecked();

  await tap("Just Chatting");
  expect(picturesIn(control("Just Chatting, program"))).toEqual([expect.stringMatching(/^data:image/)]);
  expect(screen.getAllByTestId("chat-message").length).toBeGreaterThan(0);

  await tap("Studio mode", "Open lights");
  expect(screen.getByTestId("preview-picture")).toBeOnTheScreen();
  expect(within(nativeViews("Modal")[0]).getAllByRole("adjustable").length).toBeGreaterThan(0);
});

it("runs the demo's tabs on a phone", async () => {
  await launch(PHONE);
  await tap("Try demo", "Mute Mic");
  expect(control("Mute Mic")).toBeChecked();
  expect(screen.getAllByTestId("deck-tile").length).toBeGreaterThan(0);

  await tap("Studio");
  expect(screen.getAllByTestId("source-row").length).toBeGreaterThan(0);
  await tap("Search scenes");
  await setKeyboard(300);
  expect(screen.getByTestId("studio-stage")).toHaveStyle({ height: 0 });
  await setKeyboard(0);
  expect(screen.getByTestId("studio-stage")).not.toHaveStyle({ height: 0 });
  await tap("Chat");
  expect(screen.getAllByTestId("chat-message").length).toBeGreaterThan(0);
  await tap("Settings");
  expect(screen.getByText(/^\d+ messages$/)).toBeOnTheScreen();
  await tap("Deutsch");
  expect(screen.getByText(/^\d+ Nachrichten$/)).toBeOnTheScreen();
});

it("keeps a sheet clear of the status bar, and closes it together with its question", async () => {
  await launch(PHONE);
  await tap("Try demo", "Settings", "Quick messages", "Add quick message");
  const stage = nativeViews("View").find(({ props }) => props.onAccessibilityEscape);
  expect(StyleSheet.flatten(stage.props.style).paddingTop).toBeGreaterThan(STATUS_BAR);

  fireEvent.changeText(control("Message"), "Back in five");
  await tap("Close");
  // iOS leaves the first of two modals on screen for good when both go at once.
  expect(nativeViews("Modal")).toHaveLength(Platform.OS === "ios" ? 1 : 2);
  await tap("Discard");
  expect(nativeViews("Modal")).toHaveLength(0);
});

it("opens the connect form, and a camera that takes only OBS's code", async () => {
  await launch(PHONE);
  await tap(/^Connect/);
  expect(control("Port")).toHaveDisplayValue("4455");
  await tap(en.connections.qr.title);
  fireEvent(nativeViews("CameraView")[0], "barcodeScanned", { data: "https://example.com/menu" });
  expect(screen.getByText(en.connections.qr.foreign)).toBeOnTheScreen();
});
