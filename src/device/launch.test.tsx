import { screen } from '@testing-library/react-native';

import { launchApp } from '../../test/device/launchApp';

const HEAVY_MODULE =
  /node_modules\/(@cantoo|@noble|bidi-js|budoux|fflate|fontkit|htmlparser2|linebreak|node-forge|expo-camera|react-native-sortables)\/|licences\.json/;

test('launch evaluates no heavy library and loads no font', async () => {
  const { services, closeApp } = await launchApp();
  await screen.findByLabelText(/^Text,/, {}, { timeout: 30_000 });
  closeApp();
  const modulePaths = Object.keys(require.cache);
  expect(modulePaths).toContain(require.resolve('../app/App'));
  expect(modulePaths.filter((modulePath) => HEAVY_MODULE.test(modulePath))).toEqual([]);
  expect(services.assetLoader.loadFont).not.toHaveBeenCalled();
});
