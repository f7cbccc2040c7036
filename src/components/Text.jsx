import {Text as NativeText} from 'react-native';
import {useSurface} from '../context/SurfaceContext';
import {type} from '../theme';

/** `variant` names a type style, and `tone` one of the surface's colours. */
export default function Text({
  variant = 'body',
  tone = 'text',
  color,
  align,
  style,
  ...props
}) {
  const surface = useSurface();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[
        type[variant],
        {color: color ?? surface[tone], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
}
