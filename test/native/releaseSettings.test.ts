import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { captured, read, ROOT } from './projectFiles';

const SETTING = /\b([A-Z_]+_URL)\b/g;
const LOOKUP = 'LOOKUP_URL=https://lookup.example/places';
const STORE = 'APP_STORE_URL="https://apple.example/longaway"';

/** Runs Xcode's build phase in an empty project, with this .env or with none. */
function xcodeCheck(configuration, dotEnv) {
  const project = mkdtempSync(path.join(tmpdir(), 'longaway-'));
  mkdirSync(path.join(project, 'ios'));
  if (dotEnv) {
    writeFileSync(path.join(project, '.env'), dotEnv);
  }

  const { status, stderr } = spawnSync('sh', [path.join(ROOT, 'ios/check-release-settings.sh')], {
    env: { PATH: process.env.PATH, CONFIGURATION: configuration, PROJECT_DIR: `${project}/ios` },
    encoding: 'utf8',
  });
  rmSync(project, { recursive: true });
  return { status, named: captured(SETTING, stderr) };
}

describe('an Xcode build', () => {
  it('needs no settings to debug', () => {
    expect(xcodeCheck('Debug')).toEqual({ status: 0, named: [] });
  });

  it('can be released with a lookup address and a store link', () => {
    expect(xcodeCheck('Release', `${LOOKUP}\n${STORE}`)).toEqual({ status: 0, named: [] });
  });

  it.each([
    ['no .env', undefined, ['APP_STORE_URL', 'LOOKUP_URL']],
    ['the unfilled example', read('.env.example'), ['APP_STORE_URL', 'LOOKUP_URL']],
    ['no store link', LOOKUP, ['APP_STORE_URL']],
    ['a lookup over plain HTTP', `LOOKUP_URL=http://lookup.example\n${STORE}`, ['LOOKUP_URL']],
  ])('fails a release with %s, and names what it lacks', (_fault, dotEnv, named) => {
    expect(xcodeCheck('Release', dotEnv)).toEqual({ status: 1, named });
  });
});

it('has Gradle check the lookup address and the Play link', () => {
  const check = read('android/app/check-release-settings.gradle');

  expect(read('android/app/build.gradle')).toContain('apply from: "check-release-settings.gradle"');
  expect(captured(SETTING, check)).toEqual(['LOOKUP_URL', 'PLAY_STORE_URL']);
});

it('lists in .env.example every setting that the app reads', () => {
  const reader = read('src/services/phone/buildSetting.ts');

  expect(captured(SETTING, read('.env.example'))).toEqual(captured(SETTING, reader));
});
