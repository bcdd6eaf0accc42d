const { withPodfile, withSettingsGradle } = require('expo/config-plugins');

const FOLDER = '../optional-modules';

/** Autolinking never looks in `optional-modules` unless these lines tell it to. */
const LINKS = [
  {
    withFile: withPodfile,
    plain: 'use_expo_modules!',
    linked: `use_expo_modules!(searchPaths: [File.expand_path('${FOLDER}', __dir__)])`,
  },
  {
    withFile: withSettingsGradle,
    plain: 'expoAutolinking.useExpoModules()',
    linked: [
      `expoAutolinking.searchPaths = [new File(rootDir, '${FOLDER}').canonicalPath]`,
      'expoAutolinking.useExpoModules()',
    ].join('\n'),
  },
];

/** Links the store billing module in when `expo prebuild` runs with `STORE_BILLING=1`. */
module.exports = (config) =>
  LINKS.reduce(
    (app, { withFile, plain, linked }) =>
      withFile(app, (file) => {
        const unlinked = file.modResults.contents.replace(linked, plain);
        const isOn = process.env.STORE_BILLING === '1';
        file.modResults.contents = isOn ? unlinked.replace(plain, linked) : unlinked;
        return file;
      }),
    config,
  );
