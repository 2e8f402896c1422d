import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

const BRAND_BLUE = '#1765cf';

export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={BRAND_BLUE} />
        <Path
          d="M11 13h21l8 8v11a3 3 0 0 1-3 3H11a3 3 0 0 1-3-3v-5a3 3 0 0 0 0-6v-5a3 3 0 0 1 3-3z"
          fill="#ffffff"
        />
        <Path d="M32 13l8 8h-6a2 2 0 0 1-2-2z" fill="#f6b73c" />
        <Path d="M17 17h11v3.2h-7.4v2.8h6v3.1h-6V31H17z" fill={BRAND_BLUE} />
      </Svg>
    </View>
  );
}
