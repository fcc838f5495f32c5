import { readList } from '../../src/domain/import/readList';
import { MEGABYTE } from '../../src/domain/limits';
import { toLines } from '../../src/domain/lines';
import { fileStrings } from '../../src/strings/files.strings';

// In these tests `|` stands for a line end.
const preview = (text, choices) => readList(text.replaceAll('|', '\n'), choices);
const saved = (text, choices) => toLines(preview(text, choices).list).join('|');
const counts = (text, choices) =>
    Object.fromEntries(preview(text, choices).notes.map(({ kind, count }) => [kind, count]));
const items = count => Array.from({ length: count }, (_, index) => `item ${index}`).join('|');

describe('a plain file', () => {
    test.each([
        '\uFEFFoat milk\r\npâté\r\nfigs\r\n',
        'oat milk\rpâté\rfigs',
        '\n  oat milk\t\r\n\n\tpâté\r\u3000\nfigs\x1A',
        '\u200Eoat\xA0milk\u2028pa\u0302te\u0301\n\u200B\nfi\xADgs',
    ])('%j reads like a clean one', text => {
        expect(readList(text)).toEqual(preview('oat milk|pâté|figs'));
    });

    test.each(['', '\uFEFF', ' |\t|', '# soon|## Dairy', '-|- [ ]|1.|-----'])(
        '%j has no items',
        text => expect(preview(text).list.itemOrder).toEqual([]),
    );

    test('comments are counted and headings are kept', () => {
        const text = '# weekly|#old|## Dairy|milk|##|MILK';
        expect(saved(text)).toBe('## Dairy|milk|##|MILK');
        expect(counts(text)).toEqual({ comments: 2, duplicates: 1 });
        expect(preview(text).offered).toEqual([]);
    });
});

describe('what a spreadsheet or a chat adds', () => {
    test.each([
        ['milk|"salt, coarse"|"12"" pizza"|tea|jam', 'milk|salt, coarse|12" pizza|tea|jam'],
        ['"milk"|"## Drinks"|"tea"', 'milk|## Drinks|tea'],
        ['"oat|milk"|"tea|"|jam|figs|kale', 'oat milk|tea|jam|figs|kale'],
        ['1. milk|"2. salt, coarse"|3. tea', 'milk|salt, coarse|tea'],
        ['"oat|milk"\t"2 litres|not|sweet"|tea\t"loose|leaf"', 'oat milk|tea'],
        ['```|milk|tea|```', 'milk|tea'],
        ['```text|- milk|- tea|```', 'milk|tea'],
        ['```tsv|milk\t1|tea\t2|```', 'milk|tea'],
        ['```|milk, eggs, tea|```', 'milk|eggs|tea'],
    ])('comes off %j', (text, list) => expect(saved(text)).toBe(list));

    test('is named, and can be kept', () => {
        const text = '```|"oat|milk"|tea|```';
        expect(counts(text)).toEqual({ fences: 2, joined: 1, unquoted: 1 });
        expect(saved(text, { unwrap: false })).toBe(text);
    });

    test('quotes that no spreadsheet needed wait to be asked', () => {
        expect(counts('milk|"Nice"|tea')).toEqual({ notUnwrapped: 1 });
        expect(saved('milk|"Nice"|tea', { unwrap: true })).toBe('milk|Nice|tea');
    });

    test.each([
        '"Nice" biscuits|pizza 12"',
        '"Nice" or "Marie"',
        'red peppers|" green|pizza 12"',
        'milk\tDairy|eggs\t"|brie\t"',
    ])('does not include the quotes in %j', text => {
        expect(preview(text).offered).not.toContain('unwrap');
        expect(saved(text, { firstColumn: false })).toBe(text);
    });
});

describe('tidying', () => {
    const BULLETS = [
        '- ',
        '-',
        '* ',
        '+ ',
        '•\t',
        '◦ ',
        '– ',
        '―\u3000',
        '・',
        'o\t',
        '- - ',
        '🔹 ',
    ];
    const BOXES = ['[x] ', '[ ] ', '[]', '- [X] ', '( ) ', '☐ ', '☑️ ', '✅', '1. [ ] '];
    const NUMBERS = ['2. ', '2.', '12) ', '(3) ', '4 - ', '1.\t', 'b) ', 'iv. ', '1️⃣ ', '① '];
    const SCRIPTS = ['２．', '（２）', '三、', '1、', '٢. ', '۲- ', '२. ', '২। ', '๒. ', 'б) '];

    test.each([...BULLETS, ...BOXES, ...NUMBERS, ...SCRIPTS])('removes %j', marker => {
        const text = `${marker}milk|${marker}خبز`;
        expect(saved(text)).toBe('milk|خبز');
        expect(preview(text).offered).toEqual(['tidy']);
    });

    test.each([
        ...['1.5% milk', '7 Up', '7-Up', '#2 coffee filters', 'salt, coarse', '2 - 3 lemons'],
        ...['１．５Ｌ', '3-in-1 oil', 'S. Pellegrino', 'A.1. sauce', '(organic) kale', '1664'],
    ])('leaves %s as it is', item => {
        expect(saved(item)).toBe(item);
        expect(saved(`- tea|- ${item}|3. ${item}|${item}`)).toBe(`tea|${item}|${item}|${item}`);
    });

    test.each([
        ['Dairy:|- milk|野菜：|- leek', '## Dairy|milk|## 野菜|leek'],
        ['Weekly|======|- milk|- - -|- tea', '## Weekly|milk|tea'],
        ['Dairy|- milk|- eggs|Drinks|- tea', '## Dairy|milk|eggs|## Drinks|tea'],
        ['**Dairy:**|- milk|-- Drinks --|- tea', '## Dairy|milk|## Drinks|tea'],
        ['Week|Dairy:|- milk|eggs|- brie|- feta', '## Week|## Dairy|milk|eggs|brie|feta'],
        ['- milk|eggs|- tea', 'milk|eggs|tea'],
    ])('reads %s as %s', (text, list) => expect(saved(text)).toBe(list));

    test.each([
        ['Dairy:|milk|eggs', '## Dairy|milk|eggs'],
        ['milk|-----|eggs', 'milk|eggs'],
        ['milk|- eggs|tea', 'milk|eggs|tea'],
        ['- milk|eggs', 'milk|eggs'],
    ])('is offered for %s but starts off', (text, tidied) => {
        expect(preview(text).offered).toEqual(['tidy']);
        expect(counts(text)).toEqual({ notTidied: 1 });
        expect(saved(text)).toBe(text);
        expect(saved(text, { tidy: true })).toBe(tidied);
    });

    test('tells all that it did, and can be switched off', () => {
        const text = 'Week|---|Dairy:|- milk|- eggs|- brie|ask Sam';
        expect(counts(text)).toEqual({ markers: 3, headings: 2, rules: 1, unmarked: 1 });
        expect(saved(text, { tidy: false })).toBe(text);
    });
});

describe('several items on a line', () => {
    test.each([
        ['milk, eggs,tea,', 'milk|eggs|tea'],
        ['salt, coarse; eggs; tea', 'salt, coarse|eggs|tea'],
        ['"salt, coarse",8" pie,9" tart', 'salt, coarse|8" pie|9" tart'],
        ['1,5% Milch, Eier, Tee', '1,5% Milch|Eier|Tee'],
        ['牛乳、卵，茶', '牛乳|卵|茶'],
        ['milk\teggs\ttea', 'milk|eggs|tea'],
        ['Dairy: milk, eggs, brie', '## Dairy|milk|eggs|brie'],
    ])('splits the lone line %j', (text, list) => {
        expect(saved(text)).toBe(list);
        expect(counts(text).split).toBe(1);
        expect(saved(text, { split: false })).toBe(text);
    });

    test.each([
        ['salt, coarse', 'salt|coarse'],
        ['milk, eggs, tea|figs, kale', 'milk|eggs|tea|figs|kale'],
        ['tea|oats|jam|salt, fine|a,b,c,d,e,f', 'tea|oats|jam|salt, fine|a|b|c|d|e|f'],
    ])('names %s and waits to be asked', (text, list) => {
        expect(saved(text)).toBe(text);
        expect(Object.keys(counts(text))).toEqual(['notSplit']);
        expect(saved(text, { split: true })).toBe(list);
    });

    test('says nothing of a comma in an ordinary list', () => {
        expect(preview('tea|salt, coarse|jam')).toMatchObject({ offered: [], notes: [] });
    });
});

describe('tab-separated columns', () => {
    test.each([
        ['milk \t\tDairy\t1.10\t|tea\t2.40|jam', 'milk|tea|jam'],
        ['"8"" pie"\t4|"salt, fine"\t1', '8" pie|salt, fine'],
        ['1.\tmilk\t2|2.\ttea\t1', 'milk|tea'],
    ])('takes the first column of %j, with a warning', (text, list) => {
        expect(saved(text)).toBe(list);
        expect(preview(text).notes[0]).toMatchObject({ kind: 'columnsDropped', level: 'warning' });
        expect(preview(text).offered).not.toContain('split');
    });

    test('keeps a quoted first cell whole, even with a tab in it', () => {
        expect(preview('"oat\tmilk"\t1|tea\t2').list.itemOrder).toEqual(['oat\tmilk', 'tea']);
    });

    test('names a row whose first cell is empty', () => {
        const { notes } = preview(
            'milk\tDairy\t1|jam\tJars\t1|figs\tFruit\t1|tea\tDrinks|\tTotal\t3',
        );
        expect(notes[1]).toMatchObject({ kind: 'shortRows', count: 1, examples: ['Total'] });
    });

    test('names a line that is not part of the table', () => {
        expect(counts('Prices|milk\t1|tea\t2')).toEqual({ columnsDropped: 2, outsideTable: 1 });
    });

    test.each(['2\tmilk|1\ttea', 'Dairy\tmilk|Dairy\teggs', 'milk\t2 l|tea|jam'])(
        'keeps %j whole, as its first column may not be the items',
        text => {
            expect(saved(text)).toBe(text);
            expect(Object.keys(counts(text))).toEqual(['columnsKept']);
            expect(preview(text).offered).toEqual(['firstColumn']);
        },
    );
});

describe('limits', () => {
    test('lines are tidied, then cut, then compared', () => {
        const name = 'a'.repeat(60);
        const text = `- ${name}|- ${name} large`;
        expect(saved(text)).toBe(`${name}|${name}`);
        expect(counts(text)).toEqual({ cut: 1, markers: 2, duplicates: 1 });
    });

    test('`#` lines do not count towards 1,000 items', () => {
        const text = `## First|${items(1000)}|## Last`;
        expect(saved(text)).toBe(text);
    });

    test('items past 1,000 are left out with their aisle, and named', () => {
        const text = `${items(1000)}|## Last|tea|tea|jam`;
        expect(saved(text)).toBe(items(1000));
        expect(preview(text).notes.map(fileStrings.note)).toEqual([
            'A store holds 1,000 items, so 3 items were left out: “tea”, “tea” and 1 more.',
        ]);
    });

    test.each([
        ['a', 1],
        ['a\n', 1000],
        ['a,', 1000],
        ['"a\n', 1000],
        ['-', 0],
        ['- ', 0],
        ['## a\n', 0],
        ['\u0301\u0323', 1],
    ])('a megabyte of %j gives %i lines', (unit, lines) => {
        const text = unit.repeat(MEGABYTE / Buffer.byteLength(unit));
        expect(toLines(readList(text).list)).toHaveLength(lines);
    });
});
