const BROWSER_DEFAULT_PX = 16;

// react-native-web sets sizes in pixels, which ignore the browser's text size.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;

export function useTextScale(): { wanted: number; toApply: number } {
  return { wanted: scale, toApply: scale };
}
