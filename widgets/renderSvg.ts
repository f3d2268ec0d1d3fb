/** Writes only SVG 1.1 that both AndroidSVG 1.4 and react-native-svg draw. */
import {PALETTE} from 'theme/colors';
import {type Paint, WIDGET_RADIUS} from 'theme/widgets';
import {roundToDigits} from 'utils/math';
import type {WidgetFrame} from 'widgets/payload';
import {type Primitive, type TextPrimitive, WIDGET_HEIGHT, WIDGET_WIDTHS} from 'widgets/primitives';

type Attributes = Record<string, string | number>;

interface SvgOptions {
  /** Keeps the ids of several SVGs in one document apart. */
  idPrefix?: string;
  /** One family per weight. Defaults to the system font. */
  fontFamilies?: Record<TextPrimitive['weight'], string>;
}

const XML_ENTITIES: Record<string, string> = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};

/** Also removes control characters, which XML forbids. A parse error would leave an Android widget blank. */
function escapeXml(text: string): string {
  return text.replace(/[&<>]|[^ -\ufffd]/g, character => XML_ENTITIES[character] ?? '');
}

function renderElement(name: string, attributes: Attributes, content = ''): string {
  const attributeList = Object.entries(attributes).map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${attributeList.join('')}>${content}</${name}>`;
}

/** SVG 1.1 has no `#RRGGBBAA` colors. */
function splitColor(hexColor: string): {color: string; opacity: number} {
  return {color: hexColor.slice(0, 7), opacity: roundToDigits(parseInt(hexColor.slice(7), 16) / 255, 3)};
}

function renderGradient(id: string, paint: Paint): string {
  const stops = paint.map(splitColor).map(({color, opacity}, index) =>
    renderElement('stop', {
      offset: roundToDigits(index / (paint.length - 1), 3),
      'stop-color': color,
      'stop-opacity': opacity,
    }),
  );
  return renderElement('linearGradient', {id, x1: 0, y1: 0, x2: 0, y2: 1}, stops.join(''));
}

function renderText(primitive: TextPrimitive, fill: Attributes, {fontFamilies}: SvgOptions): string {
  const {text, x, y, fontSize, weight, anchor} = primitive;
  const font: Attributes = fontFamilies
    ? {'font-family': fontFamilies[weight]}
    : {'font-family': 'sans-serif', 'font-weight': weight === 'bold' ? 'bold' : 'normal'};
  return renderElement('text', {x, y, 'font-size': fontSize, 'text-anchor': anchor, ...font, ...fill}, escapeXml(text));
}

function renderPrimitive(primitive: Primitive, paint: Paint, options: SvgOptions): string {
  const {color, opacity} =
    paint.length === 1
      ? splitColor(paint[0])
      : {color: `url(#${options.idPrefix ?? ''}${primitive.paint})`, opacity: 1};
  const fill = {fill: color, 'fill-opacity': opacity};
  switch (primitive.type) {
    case 'rectangles':
      return primitive.boxes
        .map(([x, y, width, height]) => renderElement('rect', {x, y, width, height, rx: primitive.radius, ...fill}))
        .join('');
    case 'polygon':
      return renderElement('path', {
        d: primitive.rings.map(ring => `M${ring.join(' ')}Z`).join(''),
        'fill-rule': 'evenodd',
        ...fill,
      });
    case 'line':
      return renderElement('path', {
        d: primitive.segments.map(segment => `M${segment.join(' ')}`).join(''),
        fill: 'none',
        stroke: color,
        'stroke-opacity': opacity,
        'stroke-width': primitive.lineWidth,
        'stroke-linecap': 'round',
        'stroke-linejoin': 'round',
      });
    case 'text':
      return renderText(primitive, fill, options);
  }
}

export function renderSvg({size, primitives, paints}: WidgetFrame, options: SvgOptions = {}): string {
  const {idPrefix = ''} = options;
  const bounds = {width: WIDGET_WIDTHS[size], height: WIDGET_HEIGHT};
  const outline = {...bounds, rx: WIDGET_RADIUS};
  const clipId = `${idPrefix}outline`;
  const clipPath = renderElement('clipPath', {id: clipId}, renderElement('rect', outline));
  // The border separates the widget from a dark wallpaper. The clip path hides its outer half.
  const border = renderElement('rect', {
    ...outline,
    fill: 'none',
    stroke: PALETTE.text,
    'stroke-opacity': 0.1,
    'stroke-width': 2,
  });
  const gradients = [...new Set(primitives.map(primitive => primitive.paint))]
    .filter(name => paints[name].length > 1)
    .map(name => renderGradient(idPrefix + name, paints[name]));
  const shapes = primitives.map(primitive => renderPrimitive(primitive, paints[primitive.paint], options));
  return renderElement(
    'svg',
    {xmlns: 'http://www.w3.org/2000/svg', ...bounds, viewBox: `0 0 ${bounds.width} ${bounds.height}`},
    renderElement('defs', {}, clipPath + gradients.join('')) +
      renderElement('g', {'clip-path': `url(#${clipId})`}, shapes.join('') + border),
  );
}
