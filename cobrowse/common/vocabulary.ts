export const words = (list: string): Set<string> => new Set(list.split(/\s+/));

/** Attributes that hold words for people, which are as private as the text around them. */
export const WORDED = words(
  'title alt placeholder label aria-label aria-description aria-valuetext aria-valuenow',
);

/** Attributes that load nothing and run nothing. The recorder sends these, and the viewer takes them. */
export const PLAIN = words(`class id dir lang role hidden inert tabindex slot
  part exportparts for list type disabled readonly required multiple open size
  rows cols wrap min max step maxlength inputmode enterkeyhint low high optimum
  colspan rowspan span scope start reversed width height align valign border
  cellpadding cellspacing bgcolor color face nowrap hspace vspace clear noshade
  text link loading controls media
  aria-hidden aria-expanded aria-selected aria-checked aria-pressed aria-current
  aria-disabled aria-invalid aria-required aria-haspopup aria-modal aria-live
  aria-labelledby aria-describedby aria-controls aria-level aria-orientation
  aria-valuemin aria-valuemax aria-activedescendant
  viewBox preserveAspectRatio d x y x1 x2 y1 y2 cx cy r rx ry dx dy fx fy points
  transform transform-origin pathLength rotate textLength lengthAdjust offset
  startOffset fill fill-rule fill-opacity stroke stroke-width stroke-linecap
  stroke-linejoin stroke-miterlimit stroke-dasharray stroke-dashoffset
  stroke-opacity opacity clip-path clip-rule mask filter display visibility
  overflow stop-color stop-opacity flood-color flood-opacity font-family
  font-size font-style font-weight letter-spacing text-anchor text-decoration
  dominant-baseline alignment-baseline shape-rendering vector-effect paint-order
  pointer-events marker-start marker-mid marker-end markerWidth markerHeight
  markerUnits refX refY orient gradientUnits gradientTransform spreadMethod
  patternUnits patternContentUnits patternTransform clipPathUnits maskUnits
  maskContentUnits filterUnits color-interpolation-filters in in2 result mode
  operator values stdDeviation mathvariant`);
