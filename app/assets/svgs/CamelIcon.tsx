import type {LucideIcon, LucideProps} from 'lucide-react-native';
import {forwardRef} from 'react';
import Svg, {Path} from 'react-native-svg';

/** Lucide has no camel, so this one is drawn on its grid and in its line. */
const CamelIcon: LucideIcon = forwardRef<Svg, LucideProps>(
  ({color, size}, ref) => (
    <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="m3 22 1-6c-1.3-.8-2-2-2-3.5C2 11 3 10 4.3 9.4 5.6 8.7 6 5.5 8.5 5.5S11.5 9 13 10c1.8 1.2 3.5.3 3.5-2V4.5A2.5 2.5 0 0 1 19 2l3 1.5V6h-2v2.5c0 3.2-2 5.7-5 6.7l1 6.8M4 16c3 .3 8 .3 11-.8M7 16.5V22m5-6v6"
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  ),
);

export default CamelIcon;
