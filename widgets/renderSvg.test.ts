import {XML} from 'expo/config-plugins';

import {loadSamplePayload} from 'dev/widgets/samplePayload';
import {WIDGET_PAINTS} from 'theme/widgets';
import {WIDGET_KINDS} from 'widgets/catalog';
import {TEXT_STYLES} from 'widgets/drawings/layout';
import {selectFrame} from 'widgets/payload';
import {createPolygon, createRectangles, createText} from 'widgets/primitives';
import {renderSvg} from 'widgets/renderSvg';

function renderPrimitive(primitive, options = {}) {
  return renderSvg({size: 'small', primitives: [primitive], paints: WIDGET_PAINTS}, options);
}

it('escapes markup in text', () => {
  const svg = renderPrimitive(createText('</text><a>&amp;', 0, 0, TEXT_STYLES.body));

  expect(svg).toContain('>&lt;/text&gt;&lt;a&gt;&amp;amp;</text>');
});

it('removes the control characters that XML forbids', () => {
  expect(renderPrimitive(createText('−1\u00002\u001b 🌌', 0, 0, TEXT_STYLES.body))).toContain('>−12 🌌</text>');
});

it('leaves the inner ring of a polygon empty', () => {
  const polygon = createPolygon('accent', [
    [0, 0, 9, 0, 0, 9],
    [1, 1, 3, 1, 1, 3],
  ]);

  expect(renderPrimitive(polygon)).toContain('d="M0 0 9 0 0 9ZM1 1 3 1 1 3Z" fill-rule="evenodd"');
});

it('writes the alpha of a color as an opacity', () => {
  expect(renderPrimitive(createRectangles('darkHours', [[0, 0, 1, 1]]))).toContain(
    'fill="#070B16" fill-opacity="0.749"',
  );
});

it('defines the gradient that a shape refers to', () => {
  const svg = renderPrimitive(createRectangles('card', [[0, 0, 1, 1]]), {idPrefix: 'first-'});

  expect(svg).toMatch(/<linearGradient id="first-card".*fill="url\(#first-card\)"/);
});

it.each(WIDGET_KINDS)('writes well-formed XML with finite numbers for every entry of %s', async kind => {
  const payload = await loadSamplePayload();
  const frames = payload.timelines[kind].entries.flatMap(({startsAt}) =>
    ['small', 'medium'].map(size => selectFrame(payload, kind, size, startsAt)),
  );

  for (const svg of frames.map(frame => renderSvg(frame))) {
    await expect(XML.parseXMLAsync(svg)).resolves.toHaveProperty('svg');
    expect(svg).not.toMatch(/NaN|Infinity|undefined/);
  }
});
