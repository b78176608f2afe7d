import { configureStore } from "@reduxjs/toolkit";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { Provider, useSelector } from "react-redux";

import Unhurried from "../../Pages/Components/Shell/Unhurried";

const Count = () => <Text testID="count">{useSelector(({ count }) => count)}</Text>;

test("a hidden screen catches up by itself, and at once when it shows again", () => {
  jest.useFakeTimers();
  const store = configureStore({ reducer: { count: (count = 0, { type }) => count + Number(type === "counted") } });
  const content = <Count />;
  const tree = (isHidden) => (
    <Provider store={store}>
      <Unhurried isHidden={isHidden}>{content}</Unhurried>
    </Provider>
  );
  const count = () => act(() => void store.dispatch({ type: "counted" }));
  const shown = () => screen.getByTestId("count").props.children;

  render(tree(true));
  count();
  expect(shown()).toBe(0);
  act(() => jest.runOnlyPendingTimers());
  expect(shown()).toBe(1);

  count();
  screen.rerender(tree(false));
  expect(shown()).toBe(2);
  count();
  expect(shown()).toBe(3);
});
