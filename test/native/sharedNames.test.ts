import { WIDGETS_PRODUCT } from '../../src/services/billing';
import {
  ANDROID_MAIN,
  captured,
  namesIn,
  read,
  readAll,
  readAndroidManifest,
  readPlist,
} from './projectFiles';

const PLATFORMS = [
  { language: 'Swift', extension: '.swift', widgetsFolder: 'ios/LongawayWidgets' },
  { language: 'Kotlin', extension: '.kt', widgetsFolder: `${ANDROID_MAIN}/java` },
];

it.each([
  'ios/Longaway/Longaway.entitlements',
  'ios/LongawayWidgets/LongawayWidgets.entitlements',
  'ios/LongawayWidgets/SharedFolder.swift',
  'modules/widget-storage/ios/WidgetStorageModule.swift',
])('%s names the one App Group', file => {
  expect(captured(/\b(group\.[\w.]+)/g, read(file))).toEqual(['group.app.longaway']);
});

describe('the URL scheme', () => {
  it('is longaway in TypeScript', () => {
    expect(captured(/'(\w+):\/\/'/g, read('src/services/phone/links.ts'))).toEqual(['longaway']);
  });

  it('is longaway on iOS', () => {
    const [urlType] = readPlist('ios/Longaway/Info.plist').CFBundleURLTypes;

    expect(urlType.CFBundleURLSchemes).toEqual(['longaway']);
  });

  it('is longaway on Android', () => {
    const filters = readAndroidManifest().application.activity['intent-filter'];

    expect(filters.flatMap(filter => filter.data ?? [])).toEqual([{ scheme: 'longaway' }]);
  });
});

describe.each(PLATFORMS)('$language', ({ extension, widgetsFolder }) => {
  const widgets = readAll(widgetsFolder, extension);

  it('links widgets to the four screens', () => {
    expect(captured(/"(\w+:\/\/\w+)/g, widgets)).toEqual([
      'longaway://explore',
      'longaway://home',
      'longaway://trip',
      'longaway://widgets',
    ]);
  });

  it.each(['"widgets"', '"timeline.json"', '"pictures"', '.jpg"'])(
    'writes and reads the same %s',
    name => {
      expect(readAll('modules/widget-storage', extension)).toContain(name);
      expect(widgets).toContain(name);
    },
  );

  it('knows which product unlocks the widgets', () => {
    const billing = readAll('modules/store-billing', extension);

    expect(captured(/unlock_?product = "(.+)"/gi, billing)).toEqual([WIDGETS_PRODUCT]);
  });
});

describe('the fields of the timeline', () => {
  const types = ['widgets/widgetTimeline', 'leave/balanceFace', 'trips/tripFace']
    .map(file => read(`src/lib/${file}.ts`))
    .join('\n');
  const bodies = captured(/interface (?:Widget\w+|\w+Face|RingParts<Value>) {([^}]+)}/g, types);
  const fields = captured(/^ {2}(\w+)\??:/gm, bodies.join('\n'));

  it('are the same in Swift', () => {
    expect(captured(/let (\w+):/g, read('ios/LongawayWidgets/WidgetTimeline.swift'))).toEqual(
      fields,
    );
  });

  it('are the same in Kotlin', () => {
    const kotlin = readAll(`${ANDROID_MAIN}/java`, '.kt');

    expect(captured(/(?:\.get\w+|\.opt\w+|read)\("(\w+)"\)/g, kotlin)).toEqual(fields);
  });
});

describe.each(namesIn('modules'))('the module %s', name => {
  const folder = `modules/${name}`;
  const typescript = read(`${folder}/index.ts`);
  const { platforms } = JSON.parse(read(`${folder}/expo-module.config.json`));
  const sources = { apple: readAll(folder, '.swift'), android: readAll(folder, '.kt') };

  it.each(platforms)('has the name on %s that TypeScript asks for', platform => {
    expect(captured(/\bName\("(\w+)"\)/g, sources[platform])).toEqual(
      captured(/Module>\('(\w+)'\)/g, typescript),
    );
  });

  it.each(platforms)('has the functions on %s that TypeScript declares', platform => {
    expect(captured(/AsyncFunction\("(\w+)"\)/g, sources[platform])).toEqual(
      captured(/(\w+)\(.*\): Promise/g, typescript),
    );
  });
});
