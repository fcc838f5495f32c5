import { screen } from '@testing-library/react-native';
import { numberedItems } from '../../dev/sampleData.mjs';
import { storage } from '../standins/memoryStorage';
import * as app from '../support/phoneApp';

const mockTexts = [];

// Every component that shows words renders AppText, so this hears of each one that renders.
jest.mock('../../src/components/shared/AppText', () => {
    const real = jest.requireActual('../../src/components/shared/AppText');
    const AppText = props => {
        const id = require('react').useId();
        mockTexts.push(id);
        return <real.AppText {...props} testID={id} />;
    };
    return { ...real, AppText };
});

const ITEMS = numberedItems(1000).reverse();

const wordsIn = node => node?.children?.map(wordsIn).join('') ?? node;
const wordsOf = id => wordsIn(screen.queryByTestId(id, { includeHiddenElements: true }));

const costOf = async action => {
    await app.wait(2000);
    const compare = jest.spyOn(Intl.Collator.prototype, 'compare', 'get');
    mockTexts.length = 0;
    storage.writes.length = 0;
    await action();
    const comparisons = compare.mock.calls.length;
    compare.mockRestore();
    return { rendered: mockTexts.map(wordsOf).sort(), comparisons, writes: [...storage.writes] };
};

test.each([0, 50])('with %i trips, a tap on Main renders one row and the counts', async count => {
    const trips = Array(count).fill(ITEMS.slice(0, 40));
    await app.launch({ stores: { 2: { lines: ITEMS, selected: ['item 0001'], trips } } });
    expect(await costOf(() => app.tap('item 0002'))).toEqual({
        rendered: ['2', '2 items', 'item 0002'],
        comparisons: 0,
        writes: ['selections:2'],
    });
});

test('a search keystroke neither sorts nor writes, while a changed list does both', async () => {
    await app.launch({ stores: { 2: { lines: ITEMS.slice(1) } } });
    const keystroke = await costOf(() => app.search('figs'));
    expect(keystroke).toMatchObject({ comparisons: 0, writes: [] });
    const addition = await costOf(() => app.press('Add “figs” to this store', 'At the end'));
    expect(addition.comparisons).toBeGreaterThan(0);
    expect(addition.writes).toContain('store:2');
});

test('with 1,000 selected, a tick renders one row and the progress', async () => {
    await app.launch({ stores: { 2: { lines: ITEMS, selected: ITEMS } }, listView: 'alpha' });
    await app.press('List');
    await app.tap('item 0001');
    expect(await costOf(() => app.tap('item 0002'))).toEqual({
        rendered: ['2 of 1,000', 'item 0002'],
        comparisons: 0,
        writes: ['selections:2'],
    });
});
