import {Dimensions} from 'react-native';

let scale = 1;

// react-native-web keeps these props out of the page, so they are read from React's tree.
function limitOf(element) {
  const key = Object.keys(element).find(name =>
    name.startsWith('__reactFiber'),
  );
  let node = element[key]?.return;
  while (node && typeof node.type !== 'string') {
    const props = node.memoizedProps;
    if (props?.allowFontScaling === false) {
      return 1;
    }
    if (props?.maxFontSizeMultiplier) {
      return props.maxFontSizeMultiplier;
    }
    node = node.return;
  }
  return Infinity;
}

function scaleTexts() {
  for (const text of document.querySelectorAll('[dir=auto]')) {
    text.style.textSizeAdjust = `${Math.min(scale, limitOf(text)) * 100}%`;
  }
}

const newTexts = new MutationObserver(scaleTexts);

// Registered before the app's own listeners, which then see the scale.
Dimensions.addEventListener('change', ({window: size}) => {
  size.fontScale = scale;
});

/** Imitates the phone's text size setting, which a browser lacks. */
export function setTextSize(next) {
  if (next !== scale) {
    scale = next;
    newTexts.observe(document.body, {subtree: true, childList: true});
    scaleTexts();
    visualViewport.dispatchEvent(new Event('resize'));
  }
}
