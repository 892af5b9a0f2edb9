import { vars } from 'nativewind';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { usePreference } from './AppContext';
import tokens from './tokens.json';

const WIDE_LAYOUT_MIN_WIDTH = 768;

export const { fonts, fixedColors, radii } = tokens;

export const GRADIENTS = {
  accent: [fixedColors.fill, fixedColors.maroon],
  night: [fixedColors.night, fixedColors.maroon],
};

function toRgbChannels(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map((channel) => Number.parseInt(channel, 16))
    .join(' ');
}

function createTheme(scheme) {
  const palette = tokens.palettes[scheme];
  const variables = Object.entries(palette).map(([name, color]) => [
    `--color-${name}`,
    toRgbChannels(color),
  ]);
  return {
    scheme,
    colors: { ...palette, ...fixedColors },
    variableStyle: vars(Object.fromEntries(variables)),
  };
}

const THEMES = { dark: createTheme('dark'), light: createTheme('light') };

/** Follows the system unless the user chose a theme. */
export function useTheme() {
  const [preferredTheme] = usePreference('theme');
  const systemScheme = useColorScheme();
  return THEMES[preferredTheme] ?? THEMES[systemScheme] ?? THEMES.dark;
}

/** A translucent background for `tone`. The light palette's darker hues would look muddy as a wash. */
export function getTintStyle(tone) {
  return { backgroundColor: `${THEMES.dark.colors[tone]}1F` };
}

export function useIsSmallPhone() {
  const { width, height } = useWindowDimensions();
  return width < 360 || height < 700;
}

export function useIsWideLayout() {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
