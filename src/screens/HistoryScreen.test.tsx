import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getCalendars } from 'expo-localization';
import { AppState, Dimensions } from 'react-native';

import { createDraw, createDraws, createLockFields, createWheel } from '../../test/factories';
import { failWrites } from '../../test/memoryStorage';
import { advanceTime, pressControl, renderApp } from '../../test/renderApp';
import { readStoredDraws } from '../../test/storedData';
import { completeSpin } from '../../test/stores';

const mockOnRender = jest.fn();

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));
jest.mock('./HistoryScreen', () => {
  const { Profiler } = jest.requireActual('react');
  const { HistoryScreen } = jest.requireActual('./HistoryScreen');
  return {
    HistoryScreen: (props) => (
      <Profiler id="history" onRender={mockOnRender}>
        <HistoryScreen {...props} />
      </Profiler>
    ),
  };
});

const TOAST_TIMEOUT_MS = 10_000;
const WHEELS = [createWheel({ name: 'Class' }), createWheel({ id: 'wheel-2', name: 'Prizes' })];
const DRAWS = [
  createDraw({ id: 'draw-1', wheelName: 'Class', optionName: 'Ana' }),
  createDraw({ id: 'draw-2', wheelId: 'wheel-2', wheelName: 'Prizes', optionName: 'Mug' }),
  createDraw({ id: 'draw-3', wheelName: 'Class', optionName: 'Ben' }),
];

function setWindowSize(width, height) {
  act(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));
}

async function openHistory(options = {}) {
  const app = await renderApp({ wheels: WHEELS, draws: DRAWS, ...options });
  await pressControl('History', 'tab');
  return app;
}

function listWinners() {
  return screen.queryAllByRole('article').map(({ props }) => props['aria-label'].split(',')[0]);
}

async function selectFilter(name) {
  await pressControl(/^Filter/);
  await pressControl(name, 'radio');
}

async function exportAs(label) {
  await pressControl('Export');
  await pressControl(label);
}

async function enterPin(pin) {
  for (const digit of pin) await pressControl(digit);
}

beforeEach(() => {
  setWindowSize(390, 844);
  AppState.addEventListener.mockClear();
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  setStringAsync.mockReset().mockResolvedValue(true);
});

describe('the list', () => {
  it('says "No spins yet" and leads to the wheels', async () => {
    await openHistory({ draws: [] });
    expect(screen.getByText('No spins yet')).toBeOnTheScreen();

    await pressControl('Spin a wheel');

    expect(screen.getByRole('tab', { name: 'Wheels' })).toBeSelected();
  });

  it('shows the newest draw first', async () => {
    await openHistory();

    expect(listWinners()).toEqual(['Ben', 'Mug', 'Ana']);
  });

  it("shows winner, wheel and time on the device's 24-hour clock, and no odds", async () => {
    await openHistory({ draws: [createDraw({ at: new Date(2027, 0, 4, 14, 5).toISOString() })] });

    expect(screen.getByRole('article')).toHaveTextContent(/^\W*AnaTest wheel14:05$/);
  });

  it('follows a change of the clock setting on return to the app', async () => {
    await openHistory({ draws: [createDraw({ at: new Date(2027, 0, 4, 14, 5).toISOString() })] });
    getCalendars.mockReturnValue([{ uses24hourClock: false }]);

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(
        ([type, listener]) => type === 'change' && listener('active'),
      ),
    );

    expect(screen.getByRole('article')).toHaveTextContent(/2:05\sPM$/);
  });

  it('gives each day one heading', async () => {
    jest.setSystemTime(new Date(2027, 0, 11, 12));
    const draws = [10, 11, 11].map((day, index) =>
      createDraw({ id: `draw-${index}`, at: new Date(2027, 0, day, 9).toISOString() }),
    );

    await openHistory({ draws });

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(['History', 'Today', 'Yesterday']);
  });

  it('marks a draw that was put back', async () => {
    await openHistory({ draws: [createDraw({ returnedAt: '2027-01-04T09:01:00.000Z' })] });

    expect(screen.getByRole('article', { name: /Returned$/ })).toHaveTextContent(/Returned/);
  });

  it('loads the next page at its end', async () => {
    await openHistory({ draws: createDraws(1000) });

    fireEvent(screen.getByTestId('draw-list'), 'endReached');
    await advanceTime(0);

    expect(screen.getByTestId('draw-list').props.data).toHaveLength(1000);
  });

  it('reports an unreadable page above the other draws', async () => {
    await openHistory({ entries: { 'spinlight/history/1': '{' } });

    expect(screen.getByText("Some draws couldn't be read")).toBeOnTheScreen();
  });

  it('does not call an unreadable history empty', async () => {
    await openHistory({ entries: { 'spinlight/history/0': '{' } });

    expect(screen.getByText("Couldn't read the history")).toBeOnTheScreen();
  });

  it('recovers from a failed read with Try again', async () => {
    const { services } = await renderApp({ draws: DRAWS });
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O'));
    await pressControl('History', 'tab');

    await pressControl('Try again');

    expect(listWinners()).toHaveLength(3);
  });
});

describe('while another tab is focused', () => {
  async function spinOnOtherTab() {
    const { stores } = await openHistory();
    await pressControl('Settings', 'tab');
    const readHistory = jest.spyOn(stores.actions, 'readHistory');
    mockOnRender.mockClear();
    const plan = await act(() => completeSpin(stores));
    await advanceTime(1000);
    return { plan, readHistory };
  }

  it('a spin causes no render', async () => {
    await spinOnOtherTab();

    expect(mockOnRender).not.toHaveBeenCalled();
  });

  it('a spin causes no read', async () => {
    const { readHistory } = await spinOnOtherTab();

    expect(readHistory).not.toHaveBeenCalled();
  });

  it('a spin is listed on return', async () => {
    const { plan } = await spinOnOtherTab();

    await pressControl('History', 'tab');

    expect(listWinners()).toEqual([plan.winner.name, 'Ben', 'Mug', 'Ana']);
  });
});

describe('the filter', () => {
  it("shows one wheel's draws", async () => {
    await openHistory();

    await selectFilter('Class, 2 draws');

    expect(listWinners()).toEqual(['Ben', 'Ana']);
  });

  it('offers a deleted wheel', async () => {
    await openHistory({ wheels: [WHEELS[0]] });

    await selectFilter('Prizes, 1 draw · Deleted');

    expect(listWinners()).toEqual(['Mug']);
  });

  it('finds one of 1,000 wheels by search', async () => {
    const draws = createDraws(1000).map((draw, index) => ({
      ...draw,
      wheelId: `wheel-${index}`,
      wheelName: `Booth ${index}`,
    }));
    await openHistory({ wheels: [], draws });
    await pressControl(/^Filter/);

    fireEvent.changeText(screen.getByLabelText('Search wheels'), 'booth 987');
    await pressControl(/^Booth 987/, 'radio');

    expect(listWinners()).toEqual(['Name 987']);
  });

  it('stays selected in the sidebar after a rotation', async () => {
    await openHistory();
    await selectFilter(/^Class/);

    setWindowSize(844, 390);

    expect(screen.getByRole('radio', { name: /^Class/ })).toBeChecked();
  });
});

describe('Clear', () => {
  it('removes nothing when it is cancelled', async () => {
    await openHistory();
    await pressControl('Clear history');

    await pressControl('Cancel');

    expect(listWinners()).toHaveLength(3);
  });

  it("counts and removes only the filter's draws", async () => {
    await openHistory();
    await selectFilter(/^Class/);
    await pressControl('Clear history');

    await pressControl('Clear 2 draws');
    await pressControl('Show all wheels');

    expect(listWinners()).toEqual(['Mug']);
  });

  it('finishes from the banner after a failed write', async () => {
    const { services } = await openHistory();
    const endFault = failWrites(services.storage, 'spinlight/history');
    await pressControl('Clear history');
    await pressControl('Clear 3 draws');
    await advanceTime(TOAST_TIMEOUT_MS);
    endFault();

    await pressControl('Retry');

    expect(screen.getByText('No spins yet')).toBeOnTheScreen();
  });

  describe('with two locked wheels', () => {
    async function enterFirstPin() {
      const wheels = WHEELS.map((wheel, index) => ({
        ...wheel,
        ...createLockFields(['1234', '5678'][index]),
      }));
      const { services } = await openHistory({ wheels });
      await pressControl('Clear history');
      await pressControl('Clear 3 draws');
      await enterPin('1234');
      return services.storage;
    }

    it('removes the draws after both PINs', async () => {
      const storage = await enterFirstPin();

      await enterPin('5678');

      expect(readStoredDraws(storage.values)).toEqual([]);
    });

    it('removes nothing without the second PIN', async () => {
      const storage = await enterFirstPin();

      await pressControl('Close');

      expect(readStoredDraws(storage.values)).toEqual(DRAWS);
    });
  });
});

describe('Export', () => {
  it("copies the filter's draws as CSV", async () => {
    await openHistory();
    await selectFilter(/^Prizes/);

    await exportAs('Copy as CSV');

    expect(setStringAsync.mock.calls[0][0]).toMatch(
      /^time,winner,wheel,mode,probability,returned\r\n[^,]+,Mug,Prizes,fair,0.5,\r\n$/,
    );
  });

  it('shares a file that starts with a byte order mark', async () => {
    const { services } = await openHistory();

    await exportAs('Share as a file');

    expect(services.shareSheet.shareFile.mock.calls[0][0]).toEqual({
      name: expect.stringMatching(/\.csv$/),
      type: 'csv',
      content: expect.stringMatching(/^\uFEFFtime,/),
    });
  });

  it('shares once after a double tap', async () => {
    const { services } = await openHistory();
    await pressControl('Export');

    fireEvent.press(screen.getByRole('button', { name: 'Share as a file' }));
    await pressControl('Share as a file');

    expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['rejects', () => Promise.reject(new Error('TransactionTooLargeException'))],
    ['returns false', async () => false],
  ])('offers the file when the clipboard %s', async (_description, setString) => {
    const { services } = await openHistory();
    setStringAsync.mockImplementation(setString);
    await exportAs('Copy as CSV');
    expect(screen.getByText("Couldn't copy the history")).toBeOnTheScreen();

    await pressControl('Share as a file');

    expect(services.shareSheet.shareFile.mock.calls[0][0].content).toContain(',Mug,');
  });

  it('offers Retry when sharing fails', async () => {
    const { services } = await openHistory();
    services.shareSheet.shareFile.mockRejectedValueOnce(new Error('No space left'));
    await exportAs('Share as a file');

    await pressControl('Retry');

    expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(2);
  });

  it('asks before it leaves out an unreadable page', async () => {
    await openHistory({ entries: { 'spinlight/history/1': '{' } });
    await exportAs('Copy as CSV');
    expect(setStringAsync).not.toHaveBeenCalled();

    await pressControl('Export 3 draws');

    expect(setStringAsync).toHaveBeenCalledTimes(1);
  });

  it('waits for the PIN of a locked wheel with hidden odds', async () => {
    await openHistory({ wheels: [{ ...WHEELS[0], ...createLockFields(), hiddenOdds: true }] });
    await exportAs('Copy as CSV');
    expect(setStringAsync).not.toHaveBeenCalled();

    await enterPin('1234');

    expect(screen.getByText('Copied 3 draws as CSV')).toBeOnTheScreen();
  });

  describe('on slow storage', () => {
    const READ_DELAY_MS = 1000;

    async function startSlowExport() {
      const { storage } = (await openHistory({ draws: createDraws(2000) })).services;
      const { getItem } = storage;
      storage.getItem = (key) =>
        new Promise((resolve) => setTimeout(() => resolve(getItem(key)), READ_DELAY_MS));
      await exportAs('Copy as CSV');
    }

    it('shows progress from the start', async () => {
      await startSlowExport();

      expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });
    });

    it('advances the progress with each page', async () => {
      await startSlowExport();

      await advanceTime(READ_DELAY_MS);

      expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
    });

    it('copies nothing after the sheet is closed', async () => {
      await startSlowExport();

      await pressControl('Close');
      await advanceTime(5 * READ_DELAY_MS);

      expect(setStringAsync).not.toHaveBeenCalled();
    });
  });
});
