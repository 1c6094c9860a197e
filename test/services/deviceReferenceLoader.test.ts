import { deviceReferenceLoader } from '@/services/device/deviceReferenceLoader';

const mockResolveAsset = jest.fn();

jest.mock('../../assets/generated/reference.dat', () => 7, { virtual: true });
jest.mock('expo-asset', () => ({ Asset: { fromModule: (id: number) => mockResolveAsset(id) } }));
jest.mock('expo-file-system', () => ({
  File: function createFile(uri: string) {
    return { text: async () => `text of ${uri}` };
  },
}));

test('the dataset is read from the local copy of the asset', async () => {
  mockResolveAsset.mockImplementation((moduleId: number) => ({
    downloadAsync: async () => ({ uri: 'raw_resource', localUri: `file:///${moduleId}.dat` }),
  }));

  expect(await deviceReferenceLoader.get()).toBe('text of file:///7.dat');
});

test('a bundle without the asset yields null', async () => {
  mockResolveAsset.mockImplementation(() => {
    throw new Error('Unknown module');
  });

  expect(await deviceReferenceLoader.get()).toBeNull();
});
