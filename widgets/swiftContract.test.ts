/** Compares the payload with the source of the iOS extension, which no compiler checks against it. */
import {readdirSync, readFileSync} from 'node:fs';

import {z} from 'zod';

import {loadSamplePayload} from 'dev/widgets/samplePayload';
import {APP_GROUP, PAYLOAD_KEY} from 'widgets/appGroup';
import {getMessagePayload} from 'widgets/buildPayload';
import {WIDGET_CATALOG, WIDGET_KINDS} from 'widgets/catalog';
import {selectFrame} from 'widgets/payload';
import {WIDGET_HEIGHT, WIDGET_WIDTHS} from 'widgets/primitives';

const TARGET_DIRECTORY = 'targets/widget';
const SCALAR_SCHEMAS = {String: z.string(), Double: z.number()};

function readTargetFile(name) {
  return readFileSync(`${TARGET_DIRECTORY}/${name}`, 'utf8');
}

const swiftSource = readdirSync(TARGET_DIRECTORY)
  .filter(name => name.endsWith('.swift'))
  .map(readTargetFile)
  .join('\n');

function createDeclarationSchema(typeName) {
  const [, keyword, body] = swiftSource.match(new RegExp(`(struct|enum) ${typeName}: [^{]*Decodable \\{([^}]*)\\}`));
  if (keyword === 'enum') {
    return z.enum(body.match(/case (.+)/)[1].split(', '));
  }
  const fields = [...body.matchAll(/let (\w+): (.+)/g)].map(([, name, fieldType]) => [name, createSchema(fieldType)]);
  return z.strictObject(Object.fromEntries(fields));
}

/** Returns a schema for what Swift decodes as `swiftType`. It also rejects a field that Swift would ignore. */
function createSchema(swiftType) {
  if (swiftType.endsWith('?')) {
    return createSchema(swiftType.slice(0, -1)).optional();
  }
  if (swiftType.startsWith('[String: ')) {
    return z.record(z.string(), createSchema(swiftType.slice('[String: '.length, -1)));
  }
  if (swiftType.startsWith('[')) {
    return z.array(createSchema(swiftType.slice(1, -1)));
  }
  return SCALAR_SCHEMAS[swiftType] ?? createDeclarationSchema(swiftType);
}

function findDecodingIssues(json) {
  return createSchema('WidgetPayload').safeParse(JSON.parse(json)).error?.issues ?? [];
}

it('declares every field of the payload with its type', async () => {
  expect(findDecodingIssues(JSON.stringify(await loadSamplePayload()))).toEqual([]);
});

it('detects a renamed field', () => {
  const json = JSON.stringify(getMessagePayload('locked')).replace('"fontSize"', '"textSize"');

  expect(findDecodingIssues(json)).toMatchObject([{code: 'unrecognized_keys', keys: ['textSize']}]);
});

it.each(['InitialPayload.json', 'PreviewPayload.json'])('can decode the bundled %s', name => {
  expect(findDecodingIssues(readTargetFile(name))).toEqual([]);
});

it.each(WIDGET_KINDS)('bundles the current "no data" state of %s', kind => {
  const bundledFrame = selectFrame(JSON.parse(readTargetFile('InitialPayload.json')), kind, 'small', 0);

  expect(bundledFrame.primitives).toEqual(selectFrame(getMessagePayload('noData'), kind, 'small', 0).primitives);
});

it.each(WIDGET_KINDS)('bundles a preview of %s that never turns stale', kind => {
  expect(selectFrame(JSON.parse(readTargetFile('PreviewPayload.json')), kind, 'small', Infinity).state).toBe('current');
});

it('configures the widgets of the catalog', () => {
  const configurations = [...swiftSource.matchAll(/kind: "(.+)",\s+name: "(.+)",\s+description: "(.+)"/g)];

  expect(configurations.map(match => match.slice(1))).toEqual(
    WIDGET_KINDS.map(kind => [kind, WIDGET_CATALOG[kind].name, WIDGET_CATALOG[kind].description]),
  );
});

it.each([
  `appGroup = "${APP_GROUP}"`,
  `payloadKey = "${PAYLOAD_KEY}"`,
  `drawingHeight: CGFloat = ${WIDGET_HEIGHT}`,
  `smallWidth: CGFloat = ${WIDGET_WIDTHS.small}`,
  `mediumWidth: CGFloat = ${WIDGET_WIDTHS.medium}`,
])('declares %s', declaration => {
  expect(swiftSource).toContain(`let ${declaration}\n`);
});
