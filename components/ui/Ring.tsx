import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Colour } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';

const SHAPES = {
  small: { size: 56, stroke: 5, sweep: 360, from: -90 },
  gauge: { size: 180, stroke: 16, sweep: 300, from: 120 },
};

interface RingProps {
  /** From 0 to 1. */
  share: number;
  label: string;
  shape?: keyof typeof SHAPES;
  colour?: Colour;
}

/** Its children sit in the middle. */
export function Ring(props: PropsWithChildren<RingProps>): ReactElement {
  const { share, label, shape = 'small', colour = 'action', children } = props;
  const { tw, colours } = useTheme();
  const { size, stroke, sweep, from } = SHAPES[shape];
  const centre = size / 2;
  const radius = centre - stroke / 2;
  const round = 2 * Math.PI * radius;
  const arc = (part: number, paint: Colour): ReactElement => (
    <Circle
      cx={centre}
      cy={centre}
      r={radius}
      fill="none"
      stroke={colours[paint]}
      strokeWidth={stroke}
      strokeLinecap="round"
      strokeDasharray={[(part * round * sweep) / 360, round]}
      transform={`rotate(${from} ${centre} ${centre})`}
    />
  );
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        {arc(1, 'outline')}
        {share > 0 && arc(share, colour)}
      </Svg>
      <View style={tw`absolute inset-0 items-center justify-center`}>{children}</View>
    </View>
  );
}
