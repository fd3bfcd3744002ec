import { RADIUS, SIZE, CAMERA_COLORS, type Tone } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Touchable, type TouchableProps } from "./Touchable";

const LARGE = { width: 52, height: SIZE.control, borderRadius: RADIUS.control };

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Without a tone it is the round, translucent button of headers and the camera. */
  tone?: Tone;
  /** As high as the button beside it. */
  isLarge?: boolean;
}

export function IconButton({ icon, tone, isLarge, style, ...props }: IconButtonProps) {
  const { tints } = usePalette();
  const ground = tone
    ? { backgroundColor: tints[tone], borderRadius: RADIUS.tile }
    : { backgroundColor: CAMERA_COLORS.control, borderRadius: RADIUS.pill };
  const size = { width: SIZE.target, height: SIZE.target, opacity: props.disabled ? 0.4 : 1 };
  return (
    <Touchable {...props} style={[layout.centered, size, ground, isLarge && LARGE, style]}>
      <Icon name={icon} color={tone ?? "onBrand"} size={22} />
    </Touchable>
  );
}
