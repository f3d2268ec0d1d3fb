const mockCameraRoll = {
  CameraRoll: {saveAsset: jest.fn(), deletePhotos: jest.fn()},
  iosRequestAddOnlyGalleryPermission: jest.fn(),
  iosRequestReadWriteGalleryPermission: jest.fn(),
};
const mockPermissionsAndroid = {request: jest.fn()};

jest.mock('@react-native-camera-roll/camera-roll', () => mockCameraRoll);

/** The adapter selects its permission on import. */
function loadGallery(OS, Version) {
  jest.resetModules();
  jest.doMock('react-native', () => ({Platform: {OS, Version}, PermissionsAndroid: mockPermissionsAndroid}));
  return jest.requireActual('services/device/camera/gallery').deviceGallery;
}

beforeEach(() => jest.clearAllMocks());

it('saves a photo without an album and returns its gallery URI', async () => {
  mockCameraRoll.CameraRoll.saveAsset.mockResolvedValue({node: {image: {uri: 'ph://1'}}});

  expect(await loadGallery('ios').addPhoto('file:///shots/a.jpg')).toBe('ph://1');
  expect(mockCameraRoll.CameraRoll.saveAsset).toHaveBeenCalledWith('file:///shots/a.jpg', {type: 'photo'});
});

describe('iOS', () => {
  it('requests add-only access for saving', async () => {
    mockCameraRoll.iosRequestAddOnlyGalleryPermission.mockResolvedValue('granted');

    expect(await loadGallery('ios').permission.requestAccess()).toBe('granted');
    expect(mockCameraRoll.iosRequestReadWriteGalleryPermission).not.toHaveBeenCalled();
  });

  it('deletes with read access', async () => {
    mockCameraRoll.iosRequestReadWriteGalleryPermission.mockResolvedValue('granted');

    await loadGallery('ios').deletePhotos(['ph://1']);

    expect(mockCameraRoll.CameraRoll.deletePhotos).toHaveBeenCalledWith(['ph://1']);
  });

  it('rejects a deletion without read access', async () => {
    mockCameraRoll.iosRequestReadWriteGalleryPermission.mockResolvedValue('denied');

    await expect(loadGallery('ios').deletePhotos(['ph://1'])).rejects.toThrow('readWrite access');
  });
});

describe('Android', () => {
  it('needs no permission from API level 29', async () => {
    expect(await loadGallery('android', 29).permission.requestAccess()).toBe('granted');
    expect(mockPermissionsAndroid.request).not.toHaveBeenCalled();
  });

  it('requests the storage permission below API level 29', async () => {
    mockPermissionsAndroid.request.mockResolvedValue('never_ask_again');

    expect(await loadGallery('android', 28).permission.requestAccess()).toBe('denied');
    expect(mockPermissionsAndroid.request).toHaveBeenCalledWith('android.permission.WRITE_EXTERNAL_STORAGE');
  });
});
