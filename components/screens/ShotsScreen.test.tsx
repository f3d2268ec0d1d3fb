import {fireEvent, screen} from '@testing-library/react-native';

import {createShot} from 'domain/shot';
import {exportToGallery, savePhoto} from 'tasks/camera/shotLibrary';
import {createAppServices, pressButton, renderApp} from 'tests/renderApp';
import {HOUR_MS} from 'utils/duration';

const PHOTO_URI = 'data:image/jpeg;base64,';
/** 22:30 on 4 October in the scenario's time zone. */
const TAKEN_AT = Date.parse('2026-10-05T03:30Z');
const SHOT = {
  ...createShot('arc', TAKEN_AT),
  settings: {exposureS: 10, frameCount: 10, iso: 3200, whiteBalanceK: 3800},
  preset: 'Faint',
  kp: 6.67,
  verdict: 'Overhead',
};

async function renderShot({isInGallery = true} = {}) {
  const services = await createAppServices();
  await savePhoto(services, {shot: SHOT, source: PHOTO_URI});
  if (isInGallery) {
    await exportToGallery(services, SHOT.id);
  }
  await renderApp(services, `shot/${SHOT.id}`);
  return services;
}

async function editField(label, text) {
  await pressButton('Edit name and notes');
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('grid', () => {
  it('groups shots from before and after midnight into one night', async () => {
    const services = await createAppServices();
    await savePhoto(services, {shot: SHOT, source: PHOTO_URI});
    await savePhoto(services, {shot: createShot('later', TAKEN_AT + 3 * HOUR_MS), source: PHOTO_URI});

    await renderApp(services, 'shots');

    expect(screen.getByText('Sun 4 Oct 2026')).toBeOnTheScreen();
    expect(screen.getByText('2 shots · Kp 6.7')).toBeOnTheScreen();
  });

  it('lists a photo file that has no entry', async () => {
    const services = await createAppServices();
    await services.shotFiles.importFile(PHOTO_URI, SHOT.fileName);

    await renderApp(services, 'shots');

    expect(screen.getByRole('button', {name: 'Untitled shot, 22:30'})).toBeOnTheScreen();
  });
});

describe('details', () => {
  it('show the settings, and the Kp and verdict at capture', async () => {
    await renderShot();

    for (const text of ['10 s', '3200', '3800 K', '6.7', 'Overhead', 'Faint preset · Stack of 10 frames · JPEG']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('offer to add a shot that the gallery lacks', async () => {
    const {gallery} = await renderShot({isInGallery: false});

    await pressButton('Add');

    expect([...gallery.photos.values()]).toEqual([PHOTO_URI]);
  });

  it('open the full-screen viewer', async () => {
    await renderShot();

    await pressButton('View full screen');

    expect(screen.getByRole('img', {name: 'Untitled shot'})).toBeOnTheScreen();
  });
});

describe('editing', () => {
  const LIMITS = [
    ['Name', 80],
    ['Notes', 2000],
  ];

  it.each(LIMITS)('saves %s of %i code points', async (label, maxLength) => {
    await renderShot();

    await editField(label, '🌌'.repeat(maxLength));
    await pressButton('Save');

    expect(screen.getByText('🌌'.repeat(maxLength))).toBeOnTheScreen();
  });

  it.each(LIMITS)('rejects %s longer than %i characters', async (label, maxLength) => {
    await renderShot();

    await editField(label, 'a'.repeat(maxLength + 1));
    await pressButton('Save');

    expect(screen.getByText(`Use ${maxLength} characters or fewer.`)).toBeOnTheScreen();
  });

  it('keeps the text when the user declines to discard it', async () => {
    await renderShot();

    await editField('Notes', 'Pink fringe');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Pink fringe');
  });

  it('keeps the text when the save fails', async () => {
    const {storage} = await renderShot();
    await editField('Notes', 'Pink fringe');
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await pressButton('Save');

    expect(screen.getAllByText(/^Could not save/)).not.toHaveLength(0);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Pink fringe');
  });
});

describe('deletion', () => {
  it.each([
    ['Delete from Shots', 1],
    ['Delete from Shots and gallery', 0],
  ])('with "%s" leaves %i photos in the gallery', async (label, expectedCount) => {
    const {gallery, shotFiles} = await renderShot();

    await pressButton('Delete');
    await pressButton(label);

    expect(shotFiles.listFileNames()).toEqual([]);
    expect(gallery.photos.size).toBe(expectedCount);
  });

  it('keeps the shot when the gallery refuses', async () => {
    const {devState, shotFiles} = await renderShot();
    devState.updateSettings({galleryPermission: 'denied'});

    await pressButton('Delete');
    await pressButton('Delete from Shots and gallery');

    expect(screen.getAllByText(/nothing was deleted/)).not.toHaveLength(0);
    expect(shotFiles.listFileNames()).toContain(SHOT.fileName);
  });
});
