import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';

interface DialogProps {
  label: string;
  /** The back button and Escape call it. */
  onClose: () => void;
  /** Drawn over the whole screen, such as confetti. */
  overlay?: ReactNode;
  testID?: string;
}

export function Dialog(props: PropsWithChildren<DialogProps>): ReactElement {
  const { label, onClose, overlay, testID, children } = props;
  const { tw } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <View
        style={[
          tw`flex-1 items-center justify-center bg-scrim px-5`,
          { paddingTop: top + 20, paddingBottom: bottom + 20 },
        ]}
      >
        <ScrollView
          testID={testID}
          style={tw`w-full max-w-100 grow-0 rounded-[20px] border border-outline bg-card`}
          contentContainerStyle={tw`gap-3 p-6`}
        >
          {children}
        </ScrollView>
        {overlay}
      </View>
    </Modal>
  );
}
