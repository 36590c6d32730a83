// A rough guess at layout, good enough for a list to mount about a screenful of rows. Every view
// lies at the top left, and is as wide as the window unless it says otherwise.
export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
export const SAFE_AREA = { frame: WINDOW, insets: { top: 32, right: 0, bottom: 16, left: 0 } };

/** What is left of the window below a header. */
const BODY_HEIGHT = 720;

const points = (...values) => values.find((value) => typeof value === 'number');
const sum = (values) => values.reduce((total, value) => total + value, 0);

export const isText = ({ type }) => type === 'RCTText' || type === 'RCTSelectableText';
export const textOf = ({ props, children }) => props.text ?? children.map(textOf).join('');

/** The padding or the margin, above and below together. */
const vertical = (props, kind) =>
  points(props[`${kind}Top`], props[`${kind}Vertical`], props[kind], 0) +
  points(props[`${kind}Bottom`], props[`${kind}Vertical`], props[kind], 0);

function contentHeight(view) {
  const { type, props, children } = view;
  if (type === 'RCTScrollView' && !props.horizontal) return BODY_HEIGHT;
  if (isText(view)) {
    const fontSize = points(props.fontSize, 14);
    const lines = Math.ceil((textOf(view).length * fontSize * 0.6) / WINDOW.width);
    return lines * points(props.lineHeight, fontSize * 1.25);
  }
  const heights = children
    .filter((child) => child.props.position !== 'absolute')
    .map((child) => heightOf(child) + vertical(child.props, 'margin'));
  // A row that wraps is taken to fit two to a line.
  if (props.flexWrap === 'wrap') return Math.max(sum(heights) / 2, ...heights);
  if (props.flexDirection === 'row') return Math.max(0, ...heights);
  return sum(heights) + Math.max(heights.length - 1, 0) * points(props.rowGap, props.gap, 0);
}

/** React replaces a view when it or anything in it changes, so a height is worked out once. */
function heightOf(view) {
  const { props } = view;
  if (props.display === 'none') return 0;
  view.height ??=
    points(props.height) ??
    Math.max(contentHeight(view) + vertical(props, 'padding'), points(props.minHeight, 0));
  return view.height;
}

export const frameOf = (view) => ({
  ...WINDOW,
  width: points(view.props.width, WINDOW.width),
  height: heightOf(view),
});
