import { Image } from 'react-native';
import { WidgetStorage } from '../../../modules/widget-storage';
import { widgets } from './widgets';

jest.mock('expo', () => ({ requireNativeModule: () => ({ publish: jest.fn() }) }));

const balance = { figure: '21' };
const timeline = {
  version: 1,
  unlocked: true,
  days: {
    '2027-05-27': { balance, trip: { imageKey: 'kind-beach' } },
    '2027-05-28': { balance, trip: { imageKey: 'kind-beach' } },
    '2027-05-29': { balance, trip: { imageKey: 'kind-city' } },
    '2027-05-30': { balance },
  },
};

beforeEach(() => {
  jest.resetAllMocks();
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValueOnce({ uri: 'file:///beach.webp' })
    .mockReturnValueOnce({ uri: 'file:///city.webp' });
});

it('hands over the whole timeline as JSON', async () => {
  await widgets.publish(timeline);

  const [json] = WidgetStorage.publish.mock.lastCall;

  expect(JSON.parse(json)).toEqual(timeline);
});

it('hands over the picture of every trip to come, once', async () => {
  await widgets.publish(timeline);

  const [, pictures] = WidgetStorage.publish.mock.lastCall;

  expect(pictures).toEqual({
    'kind-beach': 'file:///beach.webp',
    'kind-city': 'file:///city.webp',
  });
});

it('rejects when the timeline cannot be written', async () => {
  WidgetStorage.publish.mockRejectedValue(new Error('Disk full'));

  await expect(widgets.publish(timeline)).rejects.toThrow('Disk full');
});
