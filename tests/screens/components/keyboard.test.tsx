import { render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';

import { SheetScrollView } from '../../../src/components/SheetScrollView';
import { showToast, ToastHost } from '../../../src/components/toast';

/** Opens the keyboard for a field that lies `top` points into the content, or outside it for null. */
function showKeyboard(top: number | null) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess, onFail) => (top === null ? onFail() : onSuccess(0, top)),
  });
  for (const [eventName, handleEvent] of jest.mocked(KeyboardEvents.addListener).mock.calls) {
    if (eventName === 'keyboardDidShow') handleEvent();
  }
}

function renderSheetContent() {
  render(<SheetScrollView>{null}</SheetScrollView>);
  return screen.UNSAFE_getByType(ScrollView).instance;
}

afterEach(() => jest.clearAllMocks());

describe('SheetScrollView', () => {
  it('scrolls to the focused field’s label when the keyboard has opened', () => {
    const scrollView = renderSheetContent();

    showKeyboard(300);

    expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 268 });
  });

  it('does not scroll for a field outside its content', () => {
    const scrollView = renderSheetContent();

    showKeyboard(null);

    expect(scrollView.scrollTo).not.toHaveBeenCalled();
  });
});

describe('ToastHost', () => {
  it('shows a toast above the open keyboard', async () => {
    jest
      .mocked(useKeyboardState)
      .mockImplementation((selectState) => selectState({ isVisible: true, height: 300 }));
    render(<ToastHost />);

    showToast({ message: 'Ana checked in' });

    expect(await screen.findByTestId('toast')).toHaveStyle({ marginBottom: 300 });
  });
});
