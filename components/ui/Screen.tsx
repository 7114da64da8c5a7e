import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';
import { Pinned } from './Text';

/** In a desktop browser or on a tablet, lines stay short enough to read. */
export const PAGE_WIDTH = 'w-full max-w-160 self-center';

export const GUTTERS = 'grow gap-3 px-5 pt-2 pb-4';

/** A scrolling area with the page's gutters. A tap on a control works while the keyboard is open. */
export function Scroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const { contentContainerStyle, ...rest } = props;
  const { tw } = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // A browser can scroll by keyboard only what it can focus.
      tabIndex={0}
      contentContainerStyle={[tw.style(GUTTERS), contentContainerStyle]}
      {...rest}
    />
  );
}

interface ScreenProps {
  testID: string;
  header?: ReactNode;
  /** Pinned above the keyboard. */
  footer?: ReactNode;
  /** The children do their own scrolling. */
  fixed?: boolean;
  /** The cream page of a finish screen. */
  finish?: boolean;
}

/** The frame of every screen. It owns scrolling, the safe areas and the keyboard. */
export function Screen(props: PropsWithChildren<ScreenProps>): ReactElement {
  const { testID, header, footer, fixed, finish, children } = props;
  const { tw } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const underTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = underTabBar ? 0 : bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so that inset is not added on top of it.
      keyboardVerticalOffset={-paddingBottom}
      testID={testID}
      style={tw.style(`flex-1 ${finish ? 'bg-finishPage' : 'bg-page'}`)}
    >
      <View
        style={[
          tw.style(`flex-1 ${PAGE_WIDTH}`),
          {
            paddingTop: top + (header ? 4 : 12),
            paddingBottom,
            paddingLeft: left,
            paddingRight: right,
          },
        ]}
      >
        <Pinned>{header}</Pinned>
        {fixed ? <View style={tw`flex-1`}>{children}</View> : <Scroller>{children}</Scroller>}
        {footer ? (
          <View style={tw`gap-2 px-5 pt-2 pb-3`}>
            <Pinned>{footer}</Pinned>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
