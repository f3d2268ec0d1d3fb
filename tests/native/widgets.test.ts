import {existsSync, readdirSync, readFileSync} from 'node:fs';

import {XML} from 'expo/config-plugins';

import {findSyntaxErrors} from 'tests/native/findSyntaxErrors';
import {readAndroidManifest, readPlist} from 'tests/native/nativeProject';
import {MINUTE_MS} from 'utils/duration';
import {APP_GROUP} from 'widgets/appGroup';
import {WIDGET_CATALOG, WIDGET_KINDS} from 'widgets/catalog';

const ANDROID_DIRECTORY = 'android/app/src/main';

describe('Android', () => {
  it('declares four receivers with the names of the widgets', async () => {
    const {receiver: receivers} = (await readAndroidManifest()).application[0];

    expect(receivers.map(({$}) => [$['android:name'], $['android:label']])).toEqual([
      ['.widget.LiveConditions', 'Live conditions'],
      ['.widget.AuroraOval', 'Aurora oval'],
      ['.widget.KpForecast', 'Kp forecast'],
      ['.widget.CloudCover', 'Cloud cover'],
    ]);
  });

  describe.each(WIDGET_KINDS)('%s', kind => {
    const resourceName = kind.toLowerCase();

    it('has a receiver class', () => {
      expect(existsSync(`${ANDROID_DIRECTORY}/java/app/auroraalert/widget/${kind}.java`)).toBe(true);
    });

    it('has a picker preview', () => {
      expect(existsSync(`${ANDROID_DIRECTORY}/res/drawable/${resourceName}_preview.png`)).toBe(true);
    });

    it('has a description', () => {
      expect(readFileSync(`${ANDROID_DIRECTORY}/res/values/strings.xml`, 'utf8')).toContain(
        WIDGET_CATALOG[kind].description,
      );
    });

    it('is resizable and is redrawn every 30 minutes', async () => {
      const provider = await XML.readXMLAsync({
        path: `${ANDROID_DIRECTORY}/res/xml/widgetprovider_${resourceName}.xml`,
      });

      expect(provider['appwidget-provider'].$).toMatchObject({
        'android:resizeMode': 'horizontal|vertical',
        'android:updatePeriodMillis': String(30 * MINUTE_MS),
      });
    });
  });
});

describe('iOS', () => {
  const project = readFileSync('ios/AuroraAlert.xcodeproj/project.pbxproj', 'utf8');

  it('embeds the widget extension in the app', () => {
    expect(project).toContain('AuroraWidgets.appex in Embed Foundation Extensions');
  });

  it('signs the app and the extension with the same App Group', () => {
    const paths = new Set([...project.matchAll(/CODE_SIGN_ENTITLEMENTS = "?([^";]+)/g)].map(match => match[1]));

    const appGroups = [...paths].map(path => readPlist(`ios/${path}`)['com.apple.security.application-groups']);

    expect(appGroups).toEqual([[APP_GROUP], [APP_GROUP]]);
  });

  it('declares a WidgetKit extension', () => {
    expect(readPlist('targets/widget/Info.plist').NSExtension.NSExtensionPointIdentifier).toBe(
      'com.apple.widgetkit-extension',
    );
  });

  it.each(readdirSync('targets/widget').filter(name => name.endsWith('.swift')))('has a %s that parses', name => {
    expect(findSyntaxErrors('swift', readFileSync(`targets/widget/${name}`, 'utf8'))).toEqual([]);
  });
});
