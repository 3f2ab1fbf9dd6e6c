import { Dimensions } from 'react-native';

/** Icons, decorations and tab labels set `allowFontScaling={false}`, which leaves no trace in the DOM. */
const FIXED_SIZE_SELECTOR = '[aria-hidden=true], [role=tab][aria-label]';

function scaleText(element: HTMLElement, fontScale: number): void {
  const { fontSize, lineHeight } = element.style;
  const isFixedSize = element.closest(FIXED_SIZE_SELECTOR) !== null;
  if (isFixedSize || !fontSize.endsWith('px') || element.style.getPropertyPriority('font-size') === 'important') return;
  element.style.setProperty('font-size', `${parseFloat(fontSize) * fontScale}px`, 'important');
  if (lineHeight) element.style.setProperty('line-height', `${parseFloat(lineHeight) * fontScale}px`, 'important');
}

/** Stands in for the phone's text size setting, which react-native-web does not have. */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  Object.assign(Dimensions.get('window'), { fontScale });
  // This listener is the first, so the app's listeners see the scale after a resize too.
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>('[style*=font-size]').forEach((element) => scaleText(element, fontScale));
  }).observe(document.body, { childList: true, subtree: true });
}
