import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useText } from '@/hooks/useText';
import { Bar } from './Bar';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A pushed screen's back button, with whatever goes beside it. */
function BackRow({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const navigation = useNavigation();
  return (
    <View style={tw`flex-row items-center gap-2 px-4 py-1`}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      {children}
    </View>
  );
}

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function Header({ title, trailing }: HeaderProps): ReactElement {
  const { tw } = useTheme();
  return (
    <BackRow>
      <Text variant="header" role="heading" style={tw`flex-1`}>
        {title}
      </Text>
      {trailing}
    </BackRow>
  );
}

interface StepHeaderProps extends HeaderProps {
  /** Counted from 1. */
  position: number;
  total: number;
  /** How many are behind the learner. Defaults to those before `position`. */
  done?: number;
}

/** The header of anything that is worked through one screen at a time. */
export function StepHeader(props: StepHeaderProps): ReactElement {
  const { title, position, total, trailing } = props;
  const done = props.done ?? position - 1;
  const { tw } = useTheme();
  const t = useText();
  return (
    <BackRow>
      <View style={tw`flex-1`}>
        <Text variant="smallBold" role="heading">
          {title}
        </Text>
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`flex-1`}>
            <Bar share={done / total} label={t('common.outOf', { part: done, whole: total })} />
          </View>
          <Text variant="small" colour="soft" testID="position">
            {position}/{total}
          </Text>
        </View>
      </View>
      {trailing}
    </BackRow>
  );
}

export function TabTitle({ title }: { title: string }): ReactElement {
  return (
    <Text variant="title" role="heading">
      {title}
    </Text>
  );
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <Text variant="section" role="heading" aria-level={2} style={tw`mt-1`}>
      {title}
    </Text>
  );
}
