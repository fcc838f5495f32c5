import fc from 'fast-check';
import { exportText } from '../../src/domain/import/exportText';
import { AS_WRITTEN, readList } from '../../src/domain/import/readList';
import { asOneLine, cutLine, kindOf, parseText, toLines, toText } from '../../src/domain/lines';
import { itemKey, lengthOf } from '../../src/domain/text';

const PIECES = [
    ...['milk', 'Tea', '7 Up', '1.5%', 'ß', 'İ', 'ı', '茶', 'a'.repeat(57), AS_WRITTEN],
    ...['#', '## ', '#2', '- ', '-', '[x] ', '2. ', '---', '**', ':', ': ', ', ', ';', '\t', '"'],
    ...[' ', '\xA0', '\u3000', '\uFEFF', '\u200B', '\u200D', '\uFE0F', '\0', '\r', '\uD83E'],
    ...['e\u0301', '\u0323', '👩🏽‍🌾', '🇵🇹', '```'],
];
const piece = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...PIECES) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 3 }) },
);
const line = fc.string({ unit: piece, maxLength: 7 });

// One habit on every line is what makes import's switches start on.
const anyText = fc
    .tuple(
        fc.array(line, { maxLength: 6 }),
        fc.constantFrom('', '', '- ', '1. ', '"'),
        fc.constantFrom('', '', ':', '\t2', ', tea, jam', '"'),
    )
    .map(([lines, before, after]) => lines.map(text => before + text + after).join('\n'));

const anyChoices = fc.record(
    { unwrap: fc.boolean(), tidy: fc.boolean(), split: fc.boolean(), firstColumn: fc.boolean() },
    { requiredKeys: [] },
);

const holds = (...property) => fc.assert(fc.property(...property), { seed: 60, numRuns: 2000 });

const withoutComments = list => toLines(list).filter(text => kindOf(text) !== 'comment');

describe('the line rules', () => {
    test.each([
        ['# note', 'comment'],
        ['#note', 'comment'],
        ['# 2 for 1', 'comment'],
        ['## Dairy', 'heading'],
        ['#2 coffee filters', 'item'],
    ])('%s is of kind %s', (text, kind) => expect(kindOf(text)).toBe(kind));

    test.each(['👩🏽‍🌾', '🇵🇹', '1️⃣', 'q\u0301', 'कि'])('a cut never splits %s', character => {
        const fits = 'a'.repeat(60 - lengthOf(character));
        expect(cutLine(`${fits}${character}z`)).toBe(fits + character);
        expect(cutLine(`a${fits}${character}`)).toBe(`a${fits}`);
    });

    test('cut lines and items past the limit are counted', () => {
        const text = `${'tea\n'.repeat(1001)}# note\n${'a'.repeat(61)}`;
        expect(parseText(text)).toMatchObject({ cut: 1, over: 2 });
    });

    test('a paste far past the limit still turns back into text', () => {
        const text = `${'a\n'.repeat(200_000)}# end`;
        expect(toText(parseText(text).list)).toBe(text);
    });

    test('case and composition make no new item, but accents do', () => {
        expect(itemKey(' PA\u0302TE\u0301')).toBe(itemKey('pâté'));
        expect(itemKey('WEISSBROT')).toBe(itemKey('Weißbrot'));
        expect(itemKey('pate')).not.toBe(itemKey('pâté'));
    });

    test('every saved line is trimmed, composed, whole and of 1 to 60 characters', () => {
        holds(anyText, text => {
            for (const saved of toLines(parseText(text).list)) {
                expect(saved).toBe(saved.toWellFormed().normalize('NFC').trim());
                expect(saved).toMatch(/^.{1,60}$/u);
            }
        });
    });

    test('saving a saved list changes nothing', () => {
        holds(anyText, text => {
            const { list } = parseText(text);
            expect(parseText(toText(list))).toEqual({ list, cut: 0, over: 0 });
        });
    });

    test('a phrase is saved as the one line that it was made into', () => {
        holds(anyText.map(asOneLine).map(cutLine), text => {
            expect(toLines(parseText(text).list)).toEqual(text === '' ? [] : [text]);
        });
    });
});

describe('import', () => {
    test('line ends, blank lines and a byte order mark make no difference', () => {
        holds(anyText, fc.constantFrom('\r\n', '\r', ' \n\n\t'), (text, end) => {
            expect(readList(`\uFEFF${text.replaceAll('\n', end)}${end}`)).toEqual(readList(text));
        });
    });

    test('with every switch off, it reads a text as the editor does', () => {
        holds(anyText, text => {
            const off = { unwrap: false, tidy: false, split: false, firstColumn: false };
            const { list } = readList(text, off);
            expect(toLines(list)).toEqual(withoutComments(parseText(text).list));
        });
    });

    test('any choices give the same switches and a list that the editor would keep', () => {
        holds(anyText, anyChoices, (text, choices) => {
            const { list, offered } = readList(text, choices);
            expect(parseText(toText(list)).list).toEqual(list);
            expect(toLines(list)).toEqual(withoutComments(list));
            expect(offered).toEqual(readList(text).offered);
        });
    });

    test('it changes nothing without a note', () => {
        holds(anyText, anyChoices, (text, choices) => {
            const { list, notes } = readList(text, choices);
            if (notes.some(({ kind }) => !['cut', 'comments', 'duplicates'].includes(kind))) return;
            expect(toLines(list)).toEqual(withoutComments(parseText(text).list));
        });
    });
});

describe('export', () => {
    test.each(['# mine\n## Dairy\nmilk\n', 'salt, coarse\n', 'Dairy:\n- milk\ntea\n'])(
        'writes %j as just its lines',
        text => expect(exportText(parseText(text).list)).toBe(text),
    );

    test.each(['- milk\n- tea\n', 'nuts, salted, large\n', 'milk\t2\ntea\t1\n'])(
        'marks %j, which import would otherwise change',
        text => {
            const file = exportText(parseText(text).list);
            expect(file).toBe(`# Aislewalk: keep every line as written\n${text}`);
        },
    );

    test('then import gives back the same items and aisles', () => {
        holds(anyText, text => {
            const { list } = parseText(text);
            const file = Buffer.from(exportText(list)).toString();
            expect(file).not.toContain('\0');
            expect(toLines(readList(file).list)).toEqual(withoutComments(list));
        });
    });
});
