import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { pageStyles } from '../pageStyles';

interface FormScrollViewProps {
  /** Scrolls to the end when the content changes size, so that an error does not push the last field out of view. */
  isEndPinned: boolean;
  children: ReactNode;
}

/** A scrolling column whose fields stay clear of the software keyboard. */
export function FormScrollView({ isEndPinned, children }: FormScrollViewProps): ReactElement {
  const frame = useRef<View>(null);
  const scrollView = useRef<ScrollView>(null);
  const [pageY, setPageY] = useState(0);
  // KeyboardAvoidingView knows its position only within its parent.
  const measurePageY = (): void =>
    frame.current?.measure((_x, _y, _width, _height, _pageX, y) => setPageY(y));

  return (
    <View ref={frame} style={pageStyles.fill} onLayout={measurePageY}>
      {/* An edge-to-edge Android window does not resize. iOS adjusts the scroll view's insets instead. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        keyboardVerticalOffset={pageY}
        style={pageStyles.fill}
      >
        <ScrollView
          ref={scrollView}
          onContentSizeChange={() => isEndPinned && scrollView.current?.scrollToEnd()}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[pageStyles.column, pageStyles.stack]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
