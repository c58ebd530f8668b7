import { Dimensions } from 'react-native';

import { getMaxFontScale, typography, type TextVariant } from '@/lib/theme';

import { FONT_SCALE_KEY } from './storageKeys';

function buildScaleRule(variant: TextVariant): string {
  const { fontSize, lineHeight } = typography[variant];
  const scale = `min(var(--font-scale), ${getMaxFontScale(variant)})`;
  // The preview renders a text variant as inline styles, and a text field's as a class.
  const textSelector = `[style*="font-size: ${fontSize}px; line-height: ${lineHeight}px"]`;
  const selector = variant === 'input' ? `${textSelector}, input, textarea` : textSelector;
  return `${selector} {
    font-size: calc(${fontSize}px * ${scale}) !important;
    line-height: calc(${lineHeight}px * ${scale}) !important;
  }`;
}

/** Stands in for the phone's text size setting, which react-native-web does not have. */
export function simulateFontScale(): void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  const scaleRules = (Object.keys(typography) as TextVariant[]).map(buildScaleRule).join('');

  function applyFontScale() {
    const fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
    Dimensions.get('window').fontScale = fontScale;
    styleElement.textContent =
      fontScale === 1 ? '' : `:root { --font-scale: ${fontScale} } ${scaleRules}`;
  }

  applyFontScale();
  // This listener is the first, so the app's listeners receive the changed value.
  Dimensions.addEventListener('change', applyFontScale);
}
