import { Dimensions } from 'react-native';

/** Icons, decorations and tab labels set `allowFontScaling={false}`, which leaves no trace in the DOM. */
const FIXED_SIZE_SELECTOR = '[aria-hidden=true], [role=tab][aria-label]';

/** The `important` priority marks a value as scaled. React drops it when it writes a new value. */
function scaleText(element: HTMLElement, fontScale: number): void {
  if (element.closest(FIXED_SIZE_SELECTOR)) return;
  for (const property of ['font-size', 'line-height']) {
    const value = element.style.getPropertyValue(property);
    if (value.endsWith('px') && !element.style.getPropertyPriority(property)) {
      element.style.setProperty(property, `${parseFloat(value) * fontScale}px`, 'important');
    }
  }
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
