import type { LinePosition } from '@chipless/core';
import { createGpx, createLapLine, createStraightLine } from '@chipless/core/test/geometry';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { API_URL, type SignedInPhone } from '../../../../test';
import { fillRaceForm, getOrganizedRace, launchOrganizerPhone } from '../../../../test/organizer';
import { createTileMap } from '../../../native/tileMap';

/** A course that runs due north is drawn this many points long. */
const DRAWN_LENGTH = 216;
const POINTS_PER_KM = DRAWN_LENGTH / 5;

const GENERATED_DISTANCES_M = [0, 1000, 2000, 3000, 4000, 5000];

async function openPreview(line: LinePosition[] = createStraightLine(5000), mapboxToken?: string) {
  const phone = await launchOrganizerPhone({ device: { TileMap: createTileMap(mapboxToken) } });
  await fillRaceForm(phone, createGpx(line));
  await phone.pressControl('Preview course');
  return phone;
}

async function dragCheckpoint(
  phone: SignedInPhone,
  order: number,
  translation: { translationX?: number; translationY: number },
  finalState: State = State.END,
) {
  fireGestureHandler(getByGestureTestId(`checkpoint-${order}`), [
    { state: State.BEGAN, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: 0, ...translation },
    { state: finalState, translationX: 0, ...translation },
  ]);
  await phone.waitUntilIdle();
}

async function getSavedDistancesM(phone: SignedInPhone) {
  const race = await getOrganizedRace(phone);
  return race?.checkpoints.map(({ distanceFromStartM }) => distanceFromStartM);
}

test('says that only the first of several tracks is used', async () => {
  const phone = await launchOrganizerPhone();
  await fillRaceForm(phone, createGpx(createStraightLine(5000)).replace(/<trk>.*<\/trk>/s, '$&$&'));

  await phone.pressControl('Preview course');

  expect(screen.getByText('The file has 2 tracks. Only the first is used.')).toBeOnTheScreen();
});

describe('dragging', () => {
  test.each([
    ['without tiles', undefined],
    ['with tiles', 'pk.test'],
  ])('snaps a checkpoint to the course %s', async (_, mapboxToken) => {
    const phone = await openPreview(createStraightLine(5000), mapboxToken);

    await dragCheckpoint(phone, 2, { translationX: 12, translationY: -0.505 * POINTS_PER_KM });

    expect(screen.getByText('Checkpoint 2 at 2.50 km')).toBeOnTheScreen();
  });

  test('stops before the next checkpoint', async () => {
    const phone = await openPreview();

    await dragCheckpoint(phone, 2, { translationY: -2 * POINTS_PER_KM });

    expect(screen.getByText('Checkpoint 2 at 2.95 km')).toBeOnTheScreen();
  });

  test('only selects the checkpoint on a tap', async () => {
    const phone = await openPreview();

    await dragCheckpoint(phone, 2, { translationY: 3 });

    expect(screen.getByText('Checkpoint 2 at 2.00 km')).toBeOnTheScreen();
  });

  test('moves nothing when the system cancels the gesture', async () => {
    const phone = await openPreview();

    await dragCheckpoint(phone, 2, { translationY: 20 }, State.CANCELLED);

    expect(screen.getByText('Checkpoint 2 at 2.00 km')).toBeOnTheScreen();
  });

  test('moves the Start of a marathon by 80 m after zooming in', async () => {
    const phone = await openPreview(createStraightLine(42_195));
    await phone.pressControl('Zoom in');
    await phone.pressControl('Zoom in');
    await phone.pressControl('Zoom in');

    await dragCheckpoint(phone, 0, { translationY: -28 });

    expect(screen.getByText('Start at 0.08 km')).toBeOnTheScreen();
  });
});

describe('the checkpoint list', () => {
  test('brings a distant checkpoint onto the zoomed map, where it can be dragged', async () => {
    const phone = await openPreview();
    await phone.pressControl('Zoom in');

    await phone.pressControl('Finish');
    await dragCheckpoint(phone, 5, { translationY: 0.095 * 4 * POINTS_PER_KM });

    expect(screen.getByText('Finish at 4.90 km')).toBeOnTheScreen();
  });

  test('moves one of the checkpoints that laps put on one spot', async () => {
    const phone = await openPreview(createLapLine(1000, 5));

    await phone.pressControl('Checkpoint 3');
    await phone.pressControl('Move forward 100 m');
    await phone.pressControl('Move back 10 m');
    await phone.pressControl('Save draft');

    expect(await getSavedDistancesM(phone)).toEqual([0, 1000, 2000, 3090, 4000, 5000]);
  });

  test('renumbers the later checkpoints after a deletion', async () => {
    const phone = await openPreview();

    await phone.pressControl('Checkpoint 2');
    await phone.pressControl('Delete checkpoint');

    expect(screen.getByText('4 checkpoints + finish')).toBeOnTheScreen();
    expect(screen.getByText('Checkpoint 2 at 3.00 km')).toBeOnTheScreen();
  });

  test.each(['Start', 'Finish'])('does not offer to delete %s', async (label) => {
    const phone = await openPreview();

    await phone.pressControl(label);

    expect(screen.queryByLabelText('Delete checkpoint')).toBeNull();
  });
});

describe('a draft with a deleted checkpoint', () => {
  async function openEditedPreview() {
    const phone = await openPreview();
    await phone.pressControl('Checkpoint 2');
    await phone.pressControl('Delete checkpoint');
    return phone;
  }

  test('is published without it', async () => {
    const phone = await openEditedPreview();

    await phone.pressControl('Publish');
    await phone.pressControl('Publish race');

    expect(phone.getScreenName()).toBe('ManageRace');
    expect(await getSavedDistancesM(phone)).toEqual([0, 1000, 3000, 4000, 5000]);
  });

  test('is not published when the deletion cannot be saved', async () => {
    const phone = await openEditedPreview();
    phone.network.addFault({ type: 'htmlPage', method: 'PUT' });

    await phone.pressControl('Publish');
    await phone.pressControl('Publish race');

    expect(screen.getByText(/can't reach the server/)).toBeOnTheScreen();
    expect(await getOrganizedRace(phone)).toMatchObject({ status: 'draft' });
  });

  test('keeps the deletion when its name changes', async () => {
    const phone = await openEditedPreview();

    await phone.pressControl('Edit details');
    await phone.typeText('Race name', 'Harbour Run');
    await phone.pressControl('Save details');

    expect(screen.getByText('Harbour Run')).toBeOnTheScreen();
    expect(screen.getByText('4 checkpoints + finish')).toBeOnTheScreen();
  });

  test('gets new checkpoints when its spacing changes', async () => {
    const phone = await openEditedPreview();

    await phone.pressControl('Edit details');
    await phone.typeText('Checkpoint spacing (km)', '2.5');
    await phone.pressControl('Save details');

    expect(screen.getByText('2 checkpoints + finish')).toBeOnTheScreen();
  });

  test('is unchanged when the organizer goes back and discards the edit', async () => {
    const phone = await openEditedPreview();

    await phone.goBack();
    await phone.pressControl('Discard changes');

    expect(await getSavedDistancesM(phone)).toEqual(GENERATED_DISTANCES_M);
  });

  test('is deleted after one question', async () => {
    const phone = await openEditedPreview();

    await phone.pressControl('Delete draft');
    await phone.pressControl('Delete');

    expect(phone.getScreenName()).toBe('Home');
    expect(await getOrganizedRace(phone)).toBeUndefined();
  });
});

test('offers the public link after Publish', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const phone = await openPreview();
  await phone.pressControl('Publish');
  await phone.pressControl('Publish race');

  await phone.pressControl(/^Share/);

  const race = await getOrganizedRace(phone);
  expect(share).toHaveBeenCalledWith({ message: `${API_URL}/live/${race?.publicSlug}` });
});
