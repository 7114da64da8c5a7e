import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Tap, type TapProps } from './Tap';
import { Text, type TextProps } from './Text';

interface ListRowProps extends Pick<TapProps, 'onPress' | 'testID'> {
  title: string;
  titleLanguage?: TextProps['language'];
  caption?: string;
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

/** Its children, such as pills, go under the caption. */
export function ListRow(props: PropsWithChildren<ListRowProps>): ReactElement {
  const { title, titleLanguage, caption, leading, trailing, children, ...rest } = props;
  const { tw } = useTheme();
  // Very large text needs the width more than the row needs its picture.
  const roomy = useWindowDimensions().fontScale < 1.5;
  return (
    <Tap style={tw.style(`${CARD} flex-row items-center gap-3 p-3`)} {...rest}>
      {(roomy || !trailing) && leading}
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="bodyBold" language={titleLanguage}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="small" colour="soft">
            {caption}
          </Text>
        )}
        {children ? <Row>{children}</Row> : null}
      </View>
      {trailing ?? <Icon name="chevron-forward" size={20} colour="soft" />}
    </Tap>
  );
}
